export { StartRoundScreen as default } from '@/features/pact-detail/StartRoundScreen';
