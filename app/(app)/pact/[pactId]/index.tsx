export { PactDetailScreen as default } from '@/features/pact-detail/PactDetailScreen';
