export { RecoveryScreen as ErrorBoundary } from '@/shell/RecoveryScreen';
export { SignedInLayout as default } from '@/shell/SignedInLayout';

// A link to an inner screen still has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
