import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { CheerTarget } from '@/features/cheers/model/cheerTarget';
import { openUndoSheet } from '@/features/pacts/model/checkInSheetStore';
import type { DayState } from '@/features/pacts/model/dayState';
import { getUndoOffer } from '@/features/pacts/model/getUndoOffer';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Day, PactDetail, Person } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

import type { SetDetailSheet } from '../model/DetailSheet';
import { canCheerPerson } from '../model/pactPredicates';

type Props = {
  detail: PactDetail;
  person: Person | null;
  day: Day;
  state: DayState;
  onChange: SetDetailSheet;
};

export function DayActions({
  detail: { pact, challenges },
  person,
  day,
  state,
  onChange,
}: Props): ReactNode {
  const userId = useUserId();
  const challenge = challenges.find(({ checkIn }) => checkIn.id === day.checkIn?.id);
  const checkInId = state === 'kept' ? (day.checkIn?.id ?? null) : null;
  const undoOffer = getUndoOffer(pact, useNow());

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

  function openVote(challengeId: string): void {
    onChange(null);
    router.push(`/vote/${challengeId}`);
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
      {challenge && (
        <Button variant="tinted" title={t('votes.see')} onPress={() => openVote(challenge.id)} />
      )}
      <Button variant="outlined" title={t('common.done')} onPress={() => onChange(null)} />
    </Column>
  );
}
