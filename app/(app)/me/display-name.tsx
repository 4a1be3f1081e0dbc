export { DisplayNameScreen as default } from '@/features/me/DisplayNameScreen';
