export { ManagePactScreen as default } from '@/features/pact-detail/ManagePactScreen';
