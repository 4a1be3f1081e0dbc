import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useRequestableDates } from '@/features/day-off/model/useRequestableDates';
import { DayOffRow } from '@/features/day-off/ui/DayOffRow';
import { canStartRound } from '@/features/pacts/model/canStartRound';
import { describeSeats, MemberList } from '@/features/pacts/ui/MemberList';
import { ReminderRow } from '@/features/reminders/ui/ReminderRow';
import type { PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

import type { SetDetailSheet } from '../model/DetailSheet';
import { isFinished, isParticipating } from '../model/pactPredicates';
import { ManageRow } from './ManageRow';

type Props = { detail: PactDetail; now: Date; onOpenSheet: SetDetailSheet };

export function ManageContent({
  detail: { pact, rounds, grid },
  now,
  onOpenSheet,
}: Props): ReactNode {
  const isOpen = isParticipating(pact);
  const canAskForDayOff = useRequestableDates(pact.id).length > 0;
  const hasPastRounds = rounds.some(isFinished);

  function renderConfirmRow(kind: 'leave' | 'rotateCode' | 'end' | 'archive'): ReactNode {
    return (
      <ManageRow name={kind} onPress={() => onOpenSheet({ kind: 'confirm', action: { kind } })} />
    );
  }

  return (
    <>
      <Text variant="display" role="heading">
        {pact.terms.title}
      </Text>
      {(pact.state === 'ended' || pact.state === 'archived') && (
        <Notice icon="archive-outline" text={t(`managePact.states.${pact.state}`)} />
      )}
      {(isOpen || hasPastRounds) && (
        <RowGroup>
          {isOpen && pact.round && <ReminderRow pact={pact} />}
          {isOpen && canAskForDayOff && <DayOffRow pactId={pact.id} />}
          {hasPastRounds && canStartRound(pact, now) && (
            <ManageRow name="startRound" onPress={() => router.push(`/pact/${pact.id}/start`)} />
          )}
          {isOpen && (
            <ManageRow name="invite" onPress={() => router.push(`/pact/${pact.id}/invite`)} />
          )}
          {hasPastRounds && (
            <ManageRow name="rounds" onPress={() => onOpenSheet({ kind: 'rounds' })} />
          )}
        </RowGroup>
      )}
      {pact.isOwner && pact.state !== 'archived' && (
        <Section title={t('managePact.ownerSection')}>
          <RowGroup>
            {isOpen && renderConfirmRow('rotateCode')}
            {pact.memberCount > 1 && (
              <ManageRow name="newOwner" onPress={() => onOpenSheet({ kind: 'newOwner' })} />
            )}
            {renderConfirmRow(isOpen ? 'end' : 'archive')}
            {isOpen && (
              <ManageRow name="leave" onPress={() => onOpenSheet({ kind: 'ownerLeave' })} />
            )}
          </RowGroup>
        </Section>
      )}
      {!pact.isOwner && <RowGroup>{renderConfirmRow('leave')}</RowGroup>}
      <Section title={t('pactDetail.members.title')} caption={describeSeats(pact)}>
        <MemberList
          pact={pact}
          grid={grid}
          onSelect={(person) => onOpenSheet({ kind: 'memberMenu', person })}
        />
      </Section>
    </>
  );
}
