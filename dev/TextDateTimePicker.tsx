import { format, isValid, parse } from 'date-fns';
import { useState, type ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';

import type { DateTimePickerProps } from '@/shared/adapters/DateTimePicker';
import { space } from '@/shared/theme/metrics';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Column } from '@/shared/ui/Stack';
import { TextField } from '@/shared/ui/TextField';

const FIELDS = {
  time: { label: 'Time', pattern: 'HH:mm' },
  datetime: { label: 'Date and time', pattern: 'yyyy-MM-dd HH:mm' },
};

/** Replaces the native picker with a text field, in the browser and in Jest. */
export function TextDateTimePicker({
  mode,
  initialValue,
  minimumValue,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  const { label, pattern } = FIELDS[mode];
  const [text, setText] = useState(format(initialValue, pattern));
  const value = parse(text.trim(), pattern, initialValue);
  const isAccepted = isValid(value) && (!minimumValue || value >= minimumValue);
  const hint = minimumValue ? `${format(minimumValue, pattern)} or later` : pattern;

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <Card>
          <Column gap="md">
            <TextField label={label} value={text} onChangeText={setText} hint={hint} />
            <Button title="Done" isDisabled={!isAccepted} onPress={() => onConfirm(value)} />
            <Button title="Cancel" variant="outlined" onPress={onCancel} />
          </Column>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: space.xl, backgroundColor: '#00000080' },
});
