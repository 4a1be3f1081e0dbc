export { ExportScreen as default } from '@/features/my-data/ExportScreen';
