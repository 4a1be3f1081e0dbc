export { SignInLayout as default } from '@/features/sign-in/SignInLayout';
