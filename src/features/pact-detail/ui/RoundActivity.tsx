import type { ReactNode } from 'react';

import { listNudgeTargets } from '@/features/nudges/model/listNudgeTargets';
import { NudgeRow } from '@/features/nudges/ui/NudgeRow';
import { useUserId } from '@/features/session/model/sessionStore';
import type { PactDetail, Round } from '@/shared/api/types';

import type { SetDetailSheet } from '../model/DetailSheet';
import { DayGrid } from './DayGrid';
import { MissPrompts } from './MissPrompts';

type Props = { detail: PactDetail; round: Round; now: Date; onOpenSheet: SetDetailSheet };

/** The grid, and the friends in it who could use a nudge or a kind word. */
export function RoundActivity({ detail, round, now, onOpenSheet }: Props): ReactNode {
  const userId = useUserId();
  return (
    <>
      <DayGrid key={round.id} detail={detail} round={round} now={now} onOpenSheet={onOpenSheet} />
      <NudgeRow targets={listNudgeTargets(detail, userId, now)} />
      <MissPrompts detail={detail} onOpenSheet={onOpenSheet} />
    </>
  );
}
