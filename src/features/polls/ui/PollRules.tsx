import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/shared/ui/Card';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { rules: readonly { icon: IconName; text: string }[] };

/** What follows once the user opens a poll. */
export function PollRules({ rules }: Props): ReactNode {
  return (
    <Card tone="neutral">
      {rules.map(({ icon, text }) => (
        <Row key={icon} gap="md" style={styles.rule}>
          <Icon name={icon} />
          <Text tone="neutral" style={styles.text}>
            {text}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  rule: { alignItems: 'flex-start' },
  text: { flex: 1 },
});
