import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '../i18n/i18n';
import { space } from '../theme/metrics';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = {
  label: string;
  caption?: string;
  value: number;
  minValue: number;
  maxValue: number;
  step?: number;
  onChange: (value: number) => void;
};

export function Stepper({
  label,
  caption,
  value,
  minValue,
  maxValue,
  step = 1,
  onChange,
}: Props): ReactNode {
  return (
    <Card style={styles.card}>
      <Row>
        <Column fill>
          <Text variant="label">{label}</Text>
          {caption !== undefined && (
            <Text variant="caption" tone="neutral">
              {caption}
            </Text>
          )}
        </Column>
        <IconButton
          icon="remove"
          variant="muted"
          label={t('common.decrease', { label })}
          isDisabled={value <= minValue}
          onPress={() => onChange(Math.max(minValue, value - step))}
        />
        <Text variant="title" align="center" aria-live="polite" style={styles.value}>
          {value}
        </Text>
        <IconButton
          icon="add"
          variant="muted"
          label={t('common.increase', { label })}
          isDisabled={value >= maxValue}
          onPress={() => onChange(Math.min(maxValue, value + step))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  value: { minWidth: 44 },
});
