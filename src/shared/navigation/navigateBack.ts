import { router } from 'expo-router';

/** Goes back, or to Home when a link opened the current screen and there is no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
