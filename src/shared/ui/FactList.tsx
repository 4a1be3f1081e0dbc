import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../theme/metrics';
import { useIsTextLarge } from '../theme/useIsTextLarge';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export type Fact = { icon: IconName; name: string; value: string };

type Props = { facts: readonly Fact[] };

export function FactList({ facts }: Props): ReactNode {
  const isStacked = useIsTextLarge();
  return (
    <Column gap="md">
      {facts.map(({ icon, name, value }) => (
        <Column key={name} style={!isStacked && styles.row} accessible>
          <Row>
            <Icon name={icon} size={18} />
            <Text tone="neutral" style={styles.name}>
              {name}
            </Text>
          </Row>
          <Text variant="bodyStrong" style={!isStacked && styles.value}>
            {value}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: space.lg },
  name: { flexShrink: 1 },
  value: { flex: 1, textAlign: 'right' },
});
