export { DestinationScreen as default } from '@/features/postcards/DestinationScreen';
