export { EnterCodeScreen as default } from '@/features/join/EnterCodeScreen';
