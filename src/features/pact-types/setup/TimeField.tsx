import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactNode } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { formatClockTime } from '@/shared/time/format';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const TIME_PATTERN = 'HH:mm';

/**
 * Today could be a daylight saving change, on which the picker would skip an hour. The year is the
 * current one, because Hermes applies today's UTC offset to every year and the picker does not.
 */
function getPickerDate(now: Date): Date {
  return new Date(now.getFullYear(), 0, 10);
}

type Props = { label: string; time: string; onChange: (time: string) => void };

/** Shows a `HH:mm` time and opens the system's picker for it. */
export function TimeField({ label, time, onChange }: Props): ReactNode {
  const { clock, DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(value: Date): void {
    setIsPickerOpen(false);
    onChange(format(value, TIME_PATTERN));
  }

  return (
    <Card isFlush>
      <Touchable
        label={t('newPact.time.label', { label, time: formatClockTime(time) })}
        onPress={() => setIsPickerOpen(true)}
      >
        <ListRow
          title={label}
          caption={t('newPact.time.caption')}
          leading={<IconTile icon="alarm" />}
          trailing={
            <Text variant="display" tone="brand">
              {formatClockTime(time)}
            </Text>
          }
        />
      </Touchable>
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          initialValue={parse(time, TIME_PATTERN, getPickerDate(clock.getNow()))}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
