export { PactListScreen as default } from '@/features/pact-list/PactListScreen';
