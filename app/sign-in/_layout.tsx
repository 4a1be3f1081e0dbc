export { SignInLayout as default } from '@/features/sign-in/SignInLayout';
export { RecoveryScreen as ErrorBoundary } from '@/shell/RecoveryScreen';
