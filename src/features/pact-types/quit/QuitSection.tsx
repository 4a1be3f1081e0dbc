import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getHelpListQuery } from '@/features/help/model/helpQueries';
import { selectWaitingRequests } from '@/features/help/model/helpRequests';
import { AskForHelpCard } from '@/features/help/ui/AskForHelpCard';
import { HelpBanner } from '@/features/help/ui/HelpBanner';
import { RecentRequests } from '@/features/help/ui/RecentRequests';
import { SavingsCard } from '@/features/savings/ui/SavingsCard';
import { useUserId } from '@/features/session/model/sessionStore';
import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { Notice } from '@/shared/ui/Notice';

import type { DetailSectionProps } from '../PactTypeDefinition';
import { canAskForHelp } from './canAskForHelp';

export function QuitSection({ detail }: DetailSectionProps<'quit'>): ReactNode {
  const { pact } = detail;
  const now = useNow();
  const userId = useUserId();
  const query = useQuery({ ...getHelpListQuery(pact.id), enabled: pact.state !== 'recruiting' });
  const requests = query.data ?? [];

  return (
    <>
      {canAskForHelp(pact) && (
        <>
          {selectWaitingRequests(requests, userId, now).map((request) => (
            <HelpBanner key={request.id} request={request} hidesPactTitle />
          ))}
          <AskForHelpCard pact={pact} />
        </>
      )}
      <SavingsCard detail={detail} />
      {requests.length > 0 && <RecentRequests requests={requests} now={now} />}
      {query.isLoadingError && (
        <Notice
          icon="alert-circle-outline"
          text={t('help.listFailed')}
          action={{ title: t('common.retry'), onPress: () => void query.refetch() }}
        />
      )}
    </>
  );
}
