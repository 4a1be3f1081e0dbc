export { RecapScreen as default } from '@/features/recap/RecapScreen';
