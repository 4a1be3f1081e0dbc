import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { CheerTarget } from '@/features/cheers/model/cheerTarget';
import { findOpenRequest } from '@/features/day-off/model/dayOffDates';
import { DayOffButton } from '@/features/day-off/ui/DayOffButton';
import { listNudgeTargets } from '@/features/nudges/model/listNudgeTargets';
import { NudgeButton } from '@/features/nudges/ui/NudgeButton';
import { openUndoSheet } from '@/features/pacts/model/checkInSheetStore';
import type { DayState } from '@/features/pacts/model/dayState';
import { getUndoOffer } from '@/features/pacts/model/getUndoOffer';
import { getPollHref, type Poll } from '@/features/polls/model/poll';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Day, PactDetail, Person } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

import type { SetDetailSheet } from '../model/DetailSheet';
import { canCheerPerson } from '../model/pactPredicates';

type Props = {
  detail: PactDetail;
  person: Person | null;
  day: Day;
  state: DayState;
  now: Date;
  onChange: SetDetailSheet;
};

export function DayActions({ detail, person, day, state, now, onChange }: Props): ReactNode {
  const userId = useUserId();
  const { pact, challenges, dayOffRequests } = detail;
  const poll =
    challenges.find(({ checkIn }) => checkIn.id === day.checkIn?.id) ??
    findOpenRequest(dayOffRequests, {
      roundId: pact.round?.id,
      userId: person?.id,
      date: day.date,
    });
  const nudgeTarget = listNudgeTargets(detail, userId, now).find(
    (candidate) => candidate.person.id === person?.id && candidate.date === day.date,
  );
  const checkInId = state === 'kept' ? (day.checkIn?.id ?? null) : null;
  const undoOffer = getUndoOffer(pact, now);

  function getCheerTarget(): CheerTarget | null {
    if (state !== 'kept' && state !== 'missed') return null;
    if (!person || !pact.round || !canCheerPerson(pact, person, userId)) return null;
    return {
      pactId: pact.id,
      roundId: pact.round.id,
      date: day.date,
      checkInId,
      targetUserId: person.id,
      targetName: person.displayName,
    };
  }
  const target = getCheerTarget();

  function openVote(openPoll: Poll): void {
    onChange(null);
    router.push(getPollHref(openPoll));
  }

  function openUndo(): void {
    onChange(null);
    openUndoSheet(pact.id);
  }

  return (
    <Column gap="sm">
      {target && (
        <Button
          icon="chatbubble-outline"
          title={t(checkInId ? 'feed.cheers.title' : 'feed.miss.title', {
            name: target.targetName,
          })}
          onPress={() => onChange({ kind: 'cheer', target })}
        />
      )}
      {undoOffer?.checkIn.id === checkInId && (
        <Button
          variant="tinted"
          icon="arrow-undo-outline"
          title={t(`undo.${undoOffer.kind}.longAction`)}
          onPress={openUndo}
        />
      )}
      {nudgeTarget && <NudgeButton target={nudgeTarget} />}
      {person?.id === userId && (
        <DayOffButton pactId={pact.id} dates={[day.date]} onNavigate={() => onChange(null)} />
      )}
      {poll && <Button variant="tinted" title={t('votes.see')} onPress={() => openVote(poll)} />}
      <Button variant="outlined" title={t('common.done')} onPress={() => onChange(null)} />
    </Column>
  );
}
