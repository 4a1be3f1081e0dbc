import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Day } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatRelativeDate, formatTime, formatTimeUntil } from '@/shared/time/format';
import { useNow } from '@/shared/time/useNow';
import { Card } from '@/shared/ui/Card';
import { IconTile } from '@/shared/ui/IconTile';
import { Notice } from '@/shared/ui/Notice';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { DetailSectionProps } from '../PactTypeDefinition';
import { formatCountdown, getWakeSchedule } from './countdown';
import { WindowProgress } from './WindowProgress';

const TICK_INTERVAL_MS = 1000;

type CountdownProps = { day: Day; isOpen: boolean; now: Date };

function Countdown({ day, isOpen, now }: CountdownProps): ReactNode {
  const instant = isOpen ? day.closesAt : day.opensAt;
  const title = t(isOpen ? 'wake.closesIn' : 'wake.opensIn');
  // The label has no seconds, or a screen reader would restart its announcement on each tick.
  const label = `${title} ${formatTimeUntil(instant, now)}`;
  return (
    <>
      <Row gap="md" accessible role="timer" aria-label={label}>
        <IconTile icon={isOpen ? 'sunny' : 'moon'} tone={isOpen ? 'warning' : 'violet'} size={44} />
        <Column fill>
          <Text variant="caption" tone="neutral">
            {title}
          </Text>
          <Text variant="heading" style={styles.digits}>
            {formatCountdown(instant, now)}
          </Text>
        </Column>
      </Row>
      {isOpen ? (
        <WindowProgress day={day} now={now} />
      ) : (
        <Text tone="neutral">
          {t('wake.nextMorning', {
            date: formatRelativeDate(day.date, now),
            opensTime: formatTime(day.opensAt),
            closesTime: formatTime(day.closesAt),
          })}
        </Text>
      )}
    </>
  );
}

export function WakeSection({ detail }: DetailSectionProps<'wake'>): ReactNode {
  const now = useNow(TICK_INTERVAL_MS);
  const { round } = detail.pact;
  const { keptDay, nextDay, isOpen } = getWakeSchedule(
    round?.state === 'active' ? round.days : [],
    now,
  );
  const checkIn = isOpen ? undefined : keptDay?.checkIn;
  const keptNotice = checkIn && (
    <Notice
      icon="checkmark-circle"
      tone="success"
      text={t(nextDay ? 'wake.kept' : 'wake.keptLast', { time: formatTime(checkIn.checkedInAt) })}
    />
  );
  if (!nextDay) return keptNotice;
  return (
    <Card>
      {keptNotice}
      <Countdown day={nextDay} isOpen={isOpen} now={now} />
    </Card>
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
