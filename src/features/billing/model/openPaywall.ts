import { router } from 'expo-router';

import type { Benefit } from './benefits';

/** Opens the Paywall over the current screen, led by the `benefit` that the user selected. */
export function openPaywall(benefit?: Benefit): void {
  router.navigate({ pathname: '/paywall', params: benefit && { benefit } });
}
