import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { NamedRow } from '../model/useNamedRows';
import { MemberRow } from '../ui/MemberRow';
import { countMissesBefore, isTargetMet, type WorkoutWeek } from './weeks';

type Props = { row: NamedRow; week: WorkoutWeek };

function describeShortfall({ row, week }: Props): string | undefined {
  if (week.missCount > 0) return t('workout.weekShortfall', { count: week.missCount });
  const earlierMissCount = countMissesBefore(row.weeks, week.startDate);
  return earlierMissCount > 0
    ? t('workout.earlierShortfall', { count: earlierMissCount })
    : undefined;
}

export function MemberWeekRow({ row, week }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const caption = describeShortfall({ row, week });
  const fillColor = tones[isTargetMet(week) ? 'success' : 'info'].graphic;
  const label = [row.name, t('workout.ringLabel', week), caption].filter(Boolean).join(', ');
  return (
    <MemberRow name={row.name} person={row.person} caption={caption} label={label}>
      <Row gap="xs" style={styles.segments}>
        {Array.from({ length: week.requiredCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.segment,
              { backgroundColor: index < week.sessionCount ? fillColor : colors.border },
            ]}
          />
        ))}
      </Row>
      <Text variant="bodyStrong" align="right" style={styles.fraction}>
        {t('workout.fraction', week)}
      </Text>
    </MemberRow>
  );
}

const styles = StyleSheet.create({
  segments: { width: '28%' },
  segment: { flex: 1, height: 8, borderRadius: radius.full },
  fraction: { minWidth: 26 },
});
