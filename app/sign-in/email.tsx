export { EmailScreen as default } from '@/features/sign-in/EmailScreen';
