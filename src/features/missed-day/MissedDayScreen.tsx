import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useHome } from '@/features/check-ins/model/useQueuedViews';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { radius, space } from '@/shared/theme/metrics';
import { ActionBar } from '@/shared/ui/ActionBar';
import { EmptyState } from '@/shared/ui/EmptyState';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import { getReplyTargets } from './model/getReplyTargets';
import { mergeMessages } from './model/missGroups';
import { useShownMisses } from './model/useShownMisses';
import { MissMessages } from './ui/MissMessages';
import { MissNotices } from './ui/MissNotices';
import { ReplySheet } from './ui/ReplySheet';

function MissedDaySkeleton(): ReactNode {
  return (
    <Column gap="lg" style={styles.skeleton}>
      <Skeleton height={140} width={140} borderRadius={radius.full} />
      <Skeleton height={56} width={220} />
      <Skeleton height={88} width="100%" />
      <Skeleton height={44} width="100%" />
    </Column>
  );
}

export function MissedDayScreen(): ReactNode {
  const pacts = useHome().data?.pacts ?? [];
  const query = useShownMisses(pacts);
  const [isReplying, setIsReplying] = useState(false);
  const misses = query.data;
  const messages = mergeMessages(misses ?? []);
  const replyTargets = getReplyTargets(messages, pacts);
  const replyButton = { title: t('missedDay.reply'), onPress: () => setIsReplying(true) };

  return (
    <Screen
      hasGradient={misses !== undefined}
      footer={
        <ActionBar
          primary={{
            title: t('missedDay.continue'),
            variant: misses ? 'filled' : 'outlined',
            onPress: navigateBack,
          }}
          secondary={replyTargets.length > 0 ? replyButton : undefined}
        />
      }
    >
      <ScrollContent>
        {!misses && <QueryFallback query={query} skeleton={<MissedDaySkeleton />} />}
        {misses?.length === 0 && (
          <EmptyState
            illustration="calendar"
            title={t('missedDay.emptyTitle')}
            message={t('missedDay.emptyMessage')}
          />
        )}
        {misses && misses.length > 0 && (
          <>
            <MissMessages messages={messages} missCount={misses.length} />
            <MissNotices misses={misses} />
          </>
        )}
      </ScrollContent>
      {isReplying && <ReplySheet targets={replyTargets} onClose={() => setIsReplying(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { alignItems: 'center', paddingTop: space.xxl },
});
