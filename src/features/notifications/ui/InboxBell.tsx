import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { IconButton } from '@/shared/ui/IconButton';

import { UnreadDot } from './UnreadDot';

type Props = { unreadCount: number };

export function InboxBell({ unreadCount }: Props): ReactNode {
  const hasUnread = unreadCount > 0;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={hasUnread ? t('inbox.bellUnread', { count: unreadCount }) : t('inbox.title')}
        onPress={() => router.push('/inbox')}
      />
      {hasUnread && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { position: 'absolute', top: 9, right: 10 },
});
