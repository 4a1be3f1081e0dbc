import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

export type Fact = { icon: IconName; name: string; value: string };

type Props = { facts: readonly Fact[] };

export function FactList({ facts }: Props): ReactNode {
  return (
    <Column gap="md">
      {facts.map(({ icon, name, value }) => (
        <Row key={name} gap="lg" style={styles.row} accessible>
          <Row>
            <Icon name={icon} size={18} />
            <Text tone="neutral">{name}</Text>
          </Row>
          <Text variant="bodyStrong" align="right" style={styles.value}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  value: { flex: 1 },
});
