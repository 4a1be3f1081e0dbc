export { OnboardingScreen as default } from '@/features/onboarding/OnboardingScreen';
export { RecoveryScreen as ErrorBoundary } from '@/shell/RecoveryScreen';
