import type { ReactNode } from 'react';

import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { t } from '@/shared/i18n/i18n';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';

import { PactChat } from './ui/PactChat';

export function NewPactScreen(): ReactNode {
  const query = useCurrentUser();
  if (query.data) return <PactChat user={query.data} />;
  return (
    <Screen header={<Header navigation="close" title={t('newPact.title')} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={<Skeleton height={42} width="75%" />} />
      </ScrollContent>
    </Screen>
  );
}
