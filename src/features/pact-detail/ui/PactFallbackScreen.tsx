import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Header } from '@/shared/ui/Header';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

import type { RoutePact } from '../model/useRoutePact';

type Props = { routePact: RoutePact; title?: string; skeleton: ReactNode };

/** Stands in for a screen whose pact is loading, failed to load or is closed to the viewer. */
export function PactFallbackScreen({ routePact, title, skeleton }: Props): ReactNode {
  return (
    <Screen header={<Header title={title} />}>
      <ScrollContent>
        {routePact.isUnavailable ? (
          <EmptyState
            illustration="lock"
            title={t('pactDetail.unavailable.title')}
            message={t('pactDetail.unavailable.message')}
            action={{
              title: t('pactDetail.unavailable.action'),
              onPress: () => router.dismissTo('/'),
            }}
          />
        ) : (
          <QueryFallback query={routePact.query} skeleton={skeleton} />
        )}
      </ScrollContent>
    </Screen>
  );
}
