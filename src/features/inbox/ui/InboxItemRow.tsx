import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { describeInboxItem } from '@/features/notifications/model/describeInboxItem';
import type { InboxItem } from '@/features/notifications/model/inboxUpdates';
import { UnreadDot } from '@/features/notifications/ui/UnreadDot';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { formatTime } from '@/shared/time/format';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { InboxSymbol } from './InboxSymbol';

type Props = { item: InboxItem; onOpen: (item: InboxItem) => void };

export function InboxItemRow({ item, onOpen }: Props): ReactNode {
  const isTextLarge = useIsTextLarge();
  const description = describeInboxItem(item);
  const { title, body } = description;
  const time = formatTime(item.createdAt);
  const caption = item.pact ? t('inbox.itemCaption', { pactTitle: item.pact.title, time }) : time;
  return (
    <Touchable
      label={t(item.isRead ? 'inbox.itemLabel' : 'inbox.unreadItemLabel', { title, body, caption })}
      onPress={() => onOpen(item)}
      style={styles.row}
    >
      {!isTextLarge && <InboxSymbol description={description} />}
      <Column fill style={styles.words}>
        <Text variant={item.isRead ? 'paragraph' : 'label'}>{title}</Text>
        <Text tone={item.isRead ? 'neutral' : undefined} numberOfLines={3}>
          {body}
        </Text>
        <Text variant="caption" tone="neutral">
          {caption}
        </Text>
      </Column>
      <UnreadDot style={[styles.dot, item.isRead && styles.hidden]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 14, paddingVertical: space.md },
  words: { gap: 2 },
  dot: { marginTop: 7 },
  hidden: { opacity: 0 },
});
