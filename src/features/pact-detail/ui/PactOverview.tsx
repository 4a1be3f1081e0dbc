import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { RefusedCheckIns } from '@/features/check-ins/ui/RefusedCheckIns';
import { useRequestableDates } from '@/features/day-off/model/useRequestableDates';
import { DayOffRequestList } from '@/features/day-off/ui/DayOffRequestList';
import { DayOffRow } from '@/features/day-off/ui/DayOffRow';
import { listNudgeTargets } from '@/features/nudges/model/listNudgeTargets';
import { NudgeRow } from '@/features/nudges/ui/NudgeRow';
import { getPactType } from '@/features/pact-types/pactTypes';
import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { PactTypePill } from '@/features/pacts/ui/PactTypePill';
import { OpenVoteBanners } from '@/features/polls/ui/OpenVoteBanners';
import { ReminderRow } from '@/features/reminders/ui/ReminderRow';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Pact, PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { Pill } from '@/shared/ui/Pill';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { SetDetailSheet } from '../model/DetailSheet';
import { getMemberMenuSheet } from '../model/getMenuSheet';
import { isParticipating } from '../model/pactPredicates';
import { DayGrid } from './DayGrid';
import { JoinRequestList } from './JoinRequestList';
import { MissPrompts } from './MissPrompts';
import { RecruitingOverview } from './RecruitingOverview';
import { RoundFactsCard } from './RoundFactsCard';

type Props = {
  pact: Pact;
  detailQuery: UseQueryResult<PactDetail>;
  now: Date;
  onOpenSheet: SetDetailSheet;
};

const MAX_REQUEST_COUNT = 2;

/** Everything above the feed. */
export function PactOverview({ pact, detailQuery, now, onOpenSheet }: Props): ReactNode {
  const userId = useUserId();
  const canAskForDayOff = useRequestableDates(pact.id).length > 0;
  const detail = detailQuery.data;
  const { habit, title } = pact.terms;
  const { DetailSection } = getPactType(habit.type);
  const isMember = pact.membership === 'active';
  const round = isMember ? pact.round : null;

  const typeSection = detail && isMember && DetailSection && (
    <DetailSection detail={detail} habit={habit} />
  );
  const requests = detail && detail.joinRequests.length > 0 && (
    <JoinRequestList detail={detail} maxCount={MAX_REQUEST_COUNT} />
  );

  return (
    <Column gap="md">
      <Row wrap>
        <PactTypePill type={habit.type} />
        {round && <Pill text={t('pactDetail.round', { index: round.index })} />}
        {pact.isOwner && <Pill tone="brand" text={t('pactDetail.yourPact')} />}
        {(pact.state === 'ended' || pact.state === 'archived') && (
          <Pill text={t(`pacts.badge.${pact.state}`)} />
        )}
      </Row>
      <Text variant="display" role="heading">
        {title}
      </Text>
      {!isMember && (
        <Notice
          tone="warning"
          icon="hourglass-outline"
          text={t('pactDetail.requested', { name: pact.owner.displayName })}
        />
      )}
      <RefusedCheckIns pactId={pact.id} />
      <OpenVoteBanners polls={detail?.challenges ?? []} />
      <DayOffRequestList requests={detail?.dayOffRequests ?? []} now={now} />
      {round ? (
        <>
          <RoundFactsCard
            pact={pact}
            round={round}
            rounds={detail?.rounds ?? []}
            now={now}
            onOpenSheet={onOpenSheet}
          />
          {typeSection}
          {requests}
          {detail ? (
            <DayGrid
              key={round.id}
              detail={detail}
              round={round}
              now={now}
              onSelectDay={(participantId, date) =>
                onOpenSheet({ kind: 'day', participantId, date })
              }
            />
          ) : (
            <QueryFallback
              query={{ ...detailQuery, refetch: () => invalidatePact(pact.id) }}
              size="section"
              skeleton={<Skeleton height={220} />}
            />
          )}
          {detail && <NudgeRow targets={listNudgeTargets(detail, userId, now)} />}
          {detail && <MissPrompts detail={detail} onOpenSheet={onOpenSheet} />}
          {isParticipating(pact) && (
            <RowGroup>
              <ReminderRow pact={pact} />
              {canAskForDayOff && <DayOffRow pactId={pact.id} />}
            </RowGroup>
          )}
        </>
      ) : (
        <RecruitingOverview
          pact={pact}
          holidays={detail?.holidays ?? []}
          onSelectMember={(person) => onOpenSheet(getMemberMenuSheet(pact, person))}
        >
          {typeSection}
          {requests}
        </RecruitingOverview>
      )}
    </Column>
  );
}
