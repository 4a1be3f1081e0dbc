import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column } from '@/shared/ui/Stack';

import type { DetailSheet } from './model/DetailSheet';
import { useRoutePact } from './model/useRoutePact';
import { DetailSheetHost } from './ui/DetailSheetHost';
import { ManageContent } from './ui/ManageContent';
import { PactFallbackScreen } from './ui/PactFallbackScreen';

const SKELETON = (
  <Column gap="md">
    <Skeleton height={35} width="60%" />
    <Skeleton height={130} />
    <Skeleton height={260} />
  </Column>
);

export function ManagePactScreen(): ReactNode {
  const now = useNow();
  const routePact = useRoutePact();
  const [sheet, setSheet] = useState<DetailSheet | null>(null);
  const { detail, query } = routePact;
  const title = t('managePact.title');
  if (!detail) {
    return <PactFallbackScreen routePact={routePact} title={title} skeleton={SKELETON} />;
  }
  if (detail.pact.membership === 'requested') return <Redirect href={`/pact/${detail.pact.id}`} />;

  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent onRefresh={query.refetch}>
        <ManageContent detail={detail} now={now} onOpenSheet={setSheet} />
      </ScrollContent>
      {sheet && (
        <DetailSheetHost
          sheet={sheet}
          pact={detail.pact}
          detail={detail}
          now={now}
          onChange={setSheet}
        />
      )}
    </Screen>
  );
}
