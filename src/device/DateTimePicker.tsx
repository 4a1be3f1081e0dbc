import type { ReactNode } from 'react';
import ModalDateTimePicker from 'react-native-modal-datetime-picker';

import type { DateTimePickerProps } from '@/shared/adapters/DateTimePicker';
import { t } from '@/shared/i18n/i18n';
import { useTheme } from '@/shared/theme/useTheme';

export function DateTimePicker({
  mode,
  initialValue,
  minimumValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { tones } = useTheme();
  return (
    <ModalDateTimePicker
      isVisible
      // Android reads `is24Hour`, and iOS takes the hour format from `locale`.
      is24Hour
      locale="en_GB"
      mode={mode}
      date={initialValue}
      minimumDate={minimumValue}
      buttonTextColorIOS={tones.brand.text}
      confirmTextIOS={t('common.done')}
      cancelTextIOS={t('common.cancel')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
