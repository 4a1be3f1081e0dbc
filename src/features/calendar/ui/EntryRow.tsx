import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CalendarEntry } from '@/features/history/api/historyApi';
import { getPactType } from '@/features/pact-types/pactTypes';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { Seal } from '@/shared/ui/Seal';

import { describeEntry } from '../model/describeEntry';

const MARK_SIZE = 40;

function EntryMark({
  entry: { pact, status, offReason, checkIn },
}: {
  entry: CalendarEntry;
}): ReactNode {
  if (status === 'kept' && checkIn) return <Seal emoji={checkIn.seal} size={MARK_SIZE} />;
  if (offReason === 'excused') return <IconTile icon="bed" tone="teal" size={MARK_SIZE} />;
  const { icon, tone } = getPactType(pact.habit.type);
  return <IconTile icon={icon} tone={status === 'pending' ? tone : 'neutral'} size={MARK_SIZE} />;
}

type Props = { entry: CalendarEntry; isFuture: boolean };

export function EntryRow({ entry, isFuture }: Props): ReactNode {
  const { pact, isMember } = entry;
  return (
    <View style={styles.row}>
      <ListRow
        title={pact.title}
        caption={describeEntry(entry, isFuture)}
        leading={<EntryMark entry={entry} />}
        onPress={isMember ? () => router.push(`/pact/${pact.id}`) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // Cancels the row's own padding, which the card already supplies.
  row: { marginHorizontal: -14, marginVertical: -4 },
});
