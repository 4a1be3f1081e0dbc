import { useMutation } from '@tanstack/react-query';
import { format, milliseconds } from 'date-fns';
import type { ReactNode } from 'react';

import { queryClient } from '@/shared/api/queryClient';
import { useNow } from '@/shared/time/useNow';
import { Chip } from '@/shared/ui/Chip';
import { Section } from '@/shared/ui/Section';
import { Row } from '@/shared/ui/Stack';

import { advanceServerClock } from '../devApi';
import { applyClockOffset } from '../devClock';

const STEPS = [
  { label: '+15 min', duration: { minutes: 15 } },
  { label: '+1 hour', duration: { hours: 1 } },
  { label: '+1 day', duration: { days: 1 } },
  { label: '+1 week', duration: { weeks: 1 } },
];

export function ClockSection(): ReactNode {
  const now = useNow();
  const { mutate: advanceClock } = useMutation({
    mutationFn: advanceServerClock,
    onSuccess: async (offsetMs) => {
      await applyClockOffset(offsetMs);
      await queryClient.invalidateQueries();
    },
  });

  return (
    <Section title="Advance the clock" caption={format(now, 'EEE d MMM, H:mm')}>
      <Row wrap>
        {STEPS.map(({ label, duration }) => (
          <Chip key={label} text={label} onPress={() => advanceClock(milliseconds(duration))} />
        ))}
      </Row>
    </Section>
  );
}
