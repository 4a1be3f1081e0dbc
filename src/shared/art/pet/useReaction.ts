import { useEffect, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { useTimeline } from '../motion/useTimeline';

export const REACTION_MS = 1400;

type Reaction = { isReacting: boolean; progress: SharedValue<number> };

/**
 * Starts a reaction on every change of `reactionKey`, but not on mount. `isReacting` lasts for
 * `REACTION_MS` under reduced motion too, so that a tap still changes the pet's expression.
 */
export function useReaction(reactionKey: string | number | undefined): Reaction {
  const [finishedKey, setFinishedKey] = useState(reactionKey);
  const isReacting = reactionKey !== finishedKey;

  useEffect(() => {
    if (!isReacting) return;
    const timeoutId = setTimeout(() => setFinishedKey(reactionKey), REACTION_MS);
    return () => clearTimeout(timeoutId);
  }, [isReacting, reactionKey]);

  const progress = useTimeline({
    isStarted: isReacting,
    durationMs: REACTION_MS,
    restartKey: reactionKey,
  });
  return { isReacting, progress };
}
