import { AppState } from 'react-native';

import type { Clock } from '@/shared/adapters/Clock';

export const clock: Clock = {
  getNow: () => new Date(),
  subscribe(listener) {
    // Timers stop in the background, so time appears to jump when the app returns.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') listener();
    });
    return () => subscription.remove();
  },
};
