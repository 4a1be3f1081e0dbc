export { ImportScreen as default } from '@/features/my-data/ImportScreen';
