import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { RefusedCheckIns } from '@/features/check-ins/ui/RefusedCheckIns';
import { DayOffRequestList } from '@/features/day-off/ui/DayOffRequestList';
import { getPactType } from '@/features/pact-types/pactTypes';
import { invalidatePact } from '@/features/pacts/model/pactQueries';
import { PactTypePill } from '@/features/pacts/ui/PactTypePill';
import { OpenVoteBanners } from '@/features/polls/ui/OpenVoteBanners';
import type { Pact, PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { Pill } from '@/shared/ui/Pill';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { SetDetailSheet } from '../model/DetailSheet';
import { DayGridSkeleton } from './GridSkeleton';
import { JoinRequestList } from './JoinRequestList';
import { RecruitingOverview } from './RecruitingOverview';
import { RoundActivity } from './RoundActivity';
import { RoundFactsCard } from './RoundFactsCard';

type Props = {
  pact: Pact;
  detail: PactDetail | undefined;
  detailQuery: UseQueryResult<PactDetail>;
  now: Date;
  onOpenSheet: SetDetailSheet;
};

const MAX_REQUEST_COUNT = 2;

/** Everything above the feed. */
export function PactOverview({ pact, detail, detailQuery, now, onOpenSheet }: Props): ReactNode {
  const { habit, title } = pact.terms;
  const { DetailSection, isDetailSectionBelowGrid } = getPactType(habit.type);
  const isMember = pact.membership === 'active';
  const round = isMember ? pact.round : null;

  const typeSection = detail && isMember && DetailSection && (
    <DetailSection detail={detail} habit={habit} />
  );
  const requests = detail && detail.joinRequests.length > 0 && (
    <JoinRequestList
      detail={detail}
      maxCount={MAX_REQUEST_COUNT}
      moreButton={{
        title: t('pactDetail.requests.seeAll', { count: detail.joinRequests.length }),
        onPress: () => router.push(`/pact/${pact.id}/requests`),
      }}
    />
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
          {requests}
          {!isDetailSectionBelowGrid && typeSection}
          {detail ? (
            <RoundActivity detail={detail} round={round} now={now} onOpenSheet={onOpenSheet} />
          ) : (
            <QueryFallback
              query={{ ...detailQuery, refetch: () => invalidatePact(pact.id) }}
              size="section"
              skeleton={<DayGridSkeleton memberCount={pact.memberCount} />}
            />
          )}
          {isDetailSectionBelowGrid && typeSection}
        </>
      ) : (
        <RecruitingOverview
          pact={pact}
          holidays={detail?.holidays ?? []}
          onSelectMember={(person) => onOpenSheet({ kind: 'memberMenu', person })}
        >
          {requests}
          {typeSection}
        </RecruitingOverview>
      )}
    </Column>
  );
}
