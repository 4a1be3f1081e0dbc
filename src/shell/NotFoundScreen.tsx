import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSessionStore } from '@/features/session/model/sessionStore';
import { t } from '@/shared/i18n/i18n';
import { getStartPath } from '@/shared/navigation/getStartPath';
import { EmptyState } from '@/shared/ui/EmptyState';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

export function NotFoundScreen(): ReactNode {
  const startPath = useSessionStore(({ session }) => getStartPath(session));
  return (
    <Screen hidesOfflineBanner>
      <ScrollContent>
        <EmptyState
          illustration="search"
          title={t('shell.notFound.title')}
          message={t('shell.notFound.message')}
          action={{ title: t('shell.notFound.action'), onPress: () => router.replace(startPath) }}
        />
      </ScrollContent>
    </Screen>
  );
}
