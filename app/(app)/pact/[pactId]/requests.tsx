export { RequestsScreen as default } from '@/features/pact-detail/RequestsScreen';
