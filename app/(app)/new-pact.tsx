export { NewPactScreen as default } from '@/features/new-pact/NewPactScreen';
