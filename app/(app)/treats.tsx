export { TreatListScreen as default } from '@/features/treats/TreatListScreen';
