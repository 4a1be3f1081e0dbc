import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { AdaptiveRow } from './AdaptiveRow';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  title: string;
  caption?: string;
  /** An icon tile or an avatar. */
  leading?: ReactNode;
  /** A control or a value. With it, a pressable row has no chevron. */
  trailing?: ReactNode;
  /** Replaces the chevron, for a row that opens no screen of the app. */
  actionIcon?: IconName;
  onPress?: () => void;
  isDestructive?: boolean;
};

export function ListRow({
  title,
  caption,
  leading,
  trailing,
  actionIcon = 'chevron-forward',
  onPress,
  isDestructive,
}: Props): ReactNode {
  const content = (
    <AdaptiveRow leading={leading} trailing={trailing} style={styles.row}>
      <Row gap="md">
        <Column fill>
          <Text variant="label" tone={isDestructive ? 'danger' : undefined}>
            {title}
          </Text>
          {caption !== undefined && (
            <Text variant="caption" tone="neutral">
              {caption}
            </Text>
          )}
        </Column>
        {onPress && !trailing && <Icon name={actionIcon} size={18} />}
      </Row>
    </AdaptiveRow>
  );
  if (!onPress) return content;
  return (
    <Touchable label={caption ? `${title}, ${caption}` : title} onPress={onPress}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 64, paddingHorizontal: 14, paddingVertical: space.md },
});
