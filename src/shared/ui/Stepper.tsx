import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { t } from '../i18n/i18n';
import { formatCount } from '../text/formatCount';
import { space } from '../theme/metrics';
import { AdaptiveRow } from './AdaptiveRow';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Row } from './Stack';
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
  function changeValue(difference: number): void {
    const nextValue = Math.min(maxValue, Math.max(minValue, value + difference));
    onChange(nextValue);
    AccessibilityInfo.announceForAccessibility(formatCount(nextValue));
  }

  const controls = (
    <Row>
      <IconButton
        icon="remove"
        variant="muted"
        label={t('common.decrease', { label })}
        isDisabled={value <= minValue}
        onPress={() => changeValue(-step)}
      />
      <Text variant="title" align="center" style={styles.value}>
        {formatCount(value)}
      </Text>
      <IconButton
        icon="add"
        variant="muted"
        label={t('common.increase', { label })}
        isDisabled={value >= maxValue}
        onPress={() => changeValue(step)}
      />
    </Row>
  );
  return (
    <Card style={styles.card}>
      <AdaptiveRow gap="sm" trailing={controls}>
        <Text variant="label">{label}</Text>
        {caption !== undefined && (
          <Text variant="caption" tone="neutral">
            {caption}
          </Text>
        )}
      </AdaptiveRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: space.md },
  value: { minWidth: 44 },
});
