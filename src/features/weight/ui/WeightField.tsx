import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { typography } from '@/shared/theme/typography';
import { useTheme } from '@/shared/theme/useTheme';
import { Chip } from '@/shared/ui/Chip';
import { FieldError } from '@/shared/ui/FieldError';
import { Column, Row } from '@/shared/ui/Stack';
import { TextField } from '@/shared/ui/TextField';
import { showErrorToast } from '@/shared/ui/toast';

import { WEIGHT_UNITS } from '../model/weights';
import { useWeightUnit, weightUnitStore } from '../model/weightUnit';

type WeightValues = { text: string };

type Props = {
  control: Control<WeightValues>;
  label: string;
  findError: (text: string) => string | undefined;
};

export function WeightField({ control, label, findError }: Props): ReactNode {
  const { tones } = useTheme();
  const selectedUnit = useWeightUnit();
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: findError },
  });
  const { ref, value, onChange } = field;
  // The message is derived on each render, because a change of unit can resolve or alter it.
  const error = fieldState.invalid ? findError(value) : undefined;

  return (
    <Column gap="sm">
      <Row wrap style={styles.row}>
        <Column style={styles.field}>
          <TextField
            ref={ref}
            label={label}
            value={value}
            onChangeText={onChange}
            keyboardType="decimal-pad"
            accessibilityHint={error}
            style={[styles.input, error !== undefined && { borderColor: tones.danger.graphic }]}
          />
        </Column>
        <Row gap="xs" role="radiogroup" aria-label={t('weight.unit')} style={styles.units}>
          {WEIGHT_UNITS.map((unit) => (
            <Chip
              key={unit}
              role="radio"
              text={t(`weight.units.${unit}`)}
              isSelected={unit === selectedUnit}
              onPress={() => void weightUnitStore.updateValue(() => unit).catch(showErrorToast)}
            />
          ))}
        </Row>
      </Row>
      {error !== undefined && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  field: { flexGrow: 1, flexBasis: 160 },
  input: { fontFamily: typography.title.fontFamily, fontSize: typography.title.fontSize },
  units: { paddingBottom: space.xs },
});
