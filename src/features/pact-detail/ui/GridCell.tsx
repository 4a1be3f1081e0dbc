import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayState } from '@/features/pacts/model/dayState';
import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE, radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Touchable } from '@/shared/ui/Touchable';

import type { SetDetailSheet } from '../model/DetailSheet';
import { DayMark } from './DayMark';

type Props = {
  participantId: string;
  name: string;
  date: string;
  state: DayState;
  seal: string | undefined;
  hasOpenVote: boolean;
  onOpenSheet: SetDetailSheet;
};

/** Memoized, so that a check-in renders one cell and not all 210. */
export const GridCell = memo(function GridCell(props: Props): ReactNode {
  const { participantId, name, date, state, seal, hasOpenVote, onOpenSheet } = props;
  const { colors, tones } = useTheme();
  const label = t(hasOpenVote ? 'pactDetail.grid.openVoteCell' : 'pactDetail.grid.cell', {
    name,
    date: formatDate(date, 'EEEE d MMMM'),
    state: t(`pactDetail.dayState.${state}`),
  });
  const dotColors = { backgroundColor: tones.violet.graphic, borderColor: colors.surface };
  return (
    <Touchable
      label={label}
      onPress={() => onOpenSheet({ kind: 'day', participantId, date })}
      style={styles.cell}
    >
      <DayMark state={state} seal={seal} size={30} />
      {hasOpenVote && <View style={[styles.voteDot, dotColors]} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  voteDot: {
    position: 'absolute',
    top: 3,
    left: '56%',
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radius.full,
  },
});
