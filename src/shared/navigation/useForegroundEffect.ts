import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` on mount, and each time the app returns to the foreground. */
export function useForegroundEffect(effect: () => void): void {
  const runEffect = useEffectEvent(effect);
  useEffect(() => {
    runEffect();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') runEffect();
    });
    return () => subscription.remove();
  }, []);
}
