import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { FieldError } from '@/shared/ui/FieldError';
import { Icon } from '@/shared/ui/Icon';
import { Notice } from '@/shared/ui/Notice';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import type { ReportValues } from '../model/useReportForm';

const REASONS: Schemas['ReportReason'][] = [
  'harassment',
  'hate',
  'inappropriate',
  'spam',
  'self_harm',
  'other',
];

type OptionProps = { text: string; isSelected: boolean; onPress: () => void };

function ReasonOption({ text, isSelected, onPress }: OptionProps): ReactNode {
  const { brand } = useTheme().tones;
  return (
    <Touchable
      role="radio"
      label={text}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && { backgroundColor: brand.fill }]}
    >
      <Text variant="bodyStrong" tone={isSelected ? 'brand' : undefined} style={styles.text}>
        {text}
      </Text>
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        color={isSelected ? brand.graphic : undefined}
      />
    </Touchable>
  );
}

type Props = { control: Control<ReportValues> };

export function ReasonPicker({ control }: Props): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: 'reason',
    rules: { required: t('safety.report.reasonRequired') },
  });
  return (
    <Column gap="sm">
      <Column role="radiogroup" aria-label={t('safety.report.reason')}>
        <RowGroup>
          {REASONS.map((reason) => (
            <ReasonOption
              key={reason}
              text={t(`safety.reasons.${reason}`)}
              isSelected={field.value === reason}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </RowGroup>
      </Column>
      {fieldState.error?.message && <FieldError message={fieldState.error.message} />}
      {field.value === 'self_harm' && (
        <Notice icon="heart" tone="info" isAnnounced text={t('safety.report.emergency')} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
});
