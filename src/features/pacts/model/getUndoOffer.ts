import { getPactType } from '@/features/pact-types/pactTypes';
import type { UndoKind } from '@/features/pact-types/PactTypeDefinition';
import type { Day, Pact } from '@/shared/api/types';

import { isInsideWindow } from './dayState';
import { getPactPresentation } from './getPactPresentation';

export type UndoOffer = {
  kind: UndoKind;
  /** True when friends gave this date off, so that it is no miss and takes no new check-in. */
  isExcused: boolean;
  roundId: string;
  day: Day;
  checkIn: NonNullable<Day['checkIn']>;
};

/** The one undo policy: the viewer's unchallenged check-in, while its window is open. */
export function getUndoOffer(pact: Pact, now: Date): UndoOffer | null {
  const day = getPactPresentation(pact, now).today?.day;
  if (!pact.round || day?.checkIn?.status !== 'valid' || day.checkIn.wasChallenged) return null;
  if (!isInsideWindow(day, now)) return null;
  const { undoKind = 'mistake' } = getPactType(pact.terms.habit.type);
  const isExcused = day.offReason === 'excused';
  return { kind: undoKind, isExcused, roundId: pact.round.id, day, checkIn: day.checkIn };
}
