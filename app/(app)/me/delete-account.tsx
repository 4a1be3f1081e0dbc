export { DeleteAccountScreen as default } from '@/features/me/DeleteAccountScreen';
