import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

function isInForeground(): boolean {
  return AppState.currentState !== 'background';
}

/** False while iOS has started the app only to run the background task. */
export function useHasBeenInForeground(): boolean {
  const [hasBeenInForeground, setHasBeenInForeground] = useState(isInForeground);

  useEffect(() => {
    function checkState(): void {
      if (isInForeground()) setHasBeenInForeground(true);
    }
    const subscription = AppState.addEventListener('change', checkState);
    // The state can change between the first render and the subscription.
    checkState();
    return () => subscription.remove();
  }, []);

  return hasBeenInForeground;
}
