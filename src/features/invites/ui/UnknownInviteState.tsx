import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';

type Props = { message: string };

export function UnknownInviteState({ message }: Props): ReactNode {
  return (
    <EmptyState
      illustration="search"
      title={t('join.unknown.title')}
      message={message}
      action={{ title: t('join.unknown.action'), onPress: () => router.replace('/enter-code') }}
    />
  );
}
