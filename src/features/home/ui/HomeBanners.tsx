import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { selectWaitingRequests } from '@/features/help/model/helpRequests';
import { HelpBanner } from '@/features/help/ui/HelpBanner';
import { useUnopenedReviewWeek } from '@/features/history/model/useUnopenedReviewWeek';
import { WeekReviewBanner } from '@/features/history/ui/WeekReviewBanner';
import { listOpenPolls } from '@/features/polls/model/poll';
import { OpenVoteBanners } from '@/features/polls/ui/OpenVoteBanners';
import { useReminderBanners } from '@/features/reminders/ui/useReminderBanners';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Home } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

import { JoinRequestBanner } from './JoinRequestBanner';

type Props = { home: Home; now: Date };

/** More banners would push Today's first card off a 390×844 screen. */
const COLLAPSED_BANNER_COUNT = 2;

/** One banner for each pact that has pending requests. */
function renderJoinRequestBanners({ joinRequests }: Home): ReactElement[] {
  const requestPerPact = new Map(joinRequests.map((request) => [request.pactId, request]));
  return [...requestPerPact.values()].map((request) => (
    <JoinRequestBanner
      key={request.pactId}
      request={request}
      otherCount={joinRequests.filter(({ pactId }) => pactId === request.pactId).length - 1}
    />
  ));
}

function renderVoteBanners(home: Home, canVote: boolean): ReactElement[] {
  return listOpenPolls(home)
    .filter((poll) => poll.canVote === canVote)
    .map((poll) => <OpenVoteBanners key={poll.id} polls={[poll]} />);
}

/** Everything that waits for the user, the most urgent first. */
export function HomeBanners({ home, now }: Props): ReactNode {
  const userId = useUserId();
  const [isExpanded, setIsExpanded] = useState(false);
  const reviewWeek = useUnopenedReviewWeek(now);
  const reminderBanners = useReminderBanners();
  const banners = [
    ...selectWaitingRequests(home.helpRequests, userId, now).map((request) => (
      <HelpBanner key={request.id} request={request} />
    )),
    ...reminderBanners,
    ...renderJoinRequestBanners(home),
    ...renderVoteBanners(home, true),
    ...(reviewWeek ? [<WeekReviewBanner key="week-review" weekStart={reviewWeek} />] : []),
    ...renderVoteBanners(home, false),
  ];
  if (banners.length === 0) return null;

  const isFoldable = banners.length > COLLAPSED_BANNER_COUNT;
  const isFolded = isFoldable && !isExpanded;
  const unfoldTitle = t('home.moreBanners', { count: banners.length - COLLAPSED_BANNER_COUNT });

  return (
    <Column style={isFoldable && styles.withToggle}>
      <Column gap="sm">{isFolded ? banners.slice(0, COLLAPSED_BANNER_COUNT) : banners}</Column>
      {isFoldable && (
        <Button
          variant="plain"
          size="medium"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          title={isExpanded ? t('home.fewerBanners') : unfoldTitle}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // The toggle's touch target already provides the gap below it.
  withToggle: { marginBottom: -space.lg },
});
