import { useState, type ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { formatClockTime } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

import { IdeaChips } from '../setup/IdeaChips';
import type { AnswerInputProps } from '../setup/PactSetup';
import { TimeField } from '../setup/TimeField';

const COMMON_TIMES = ['06:00', '06:30', '07:00', '07:30', '08:00'];

export function WakeTimeInput({ draft, onAnswer }: AnswerInputProps<'wake'>): ReactNode {
  const [time, setTime] = useState(draft.habit.time);
  return (
    <Column gap="md">
      <IdeaChips
        ideas={COMMON_TIMES}
        value={time}
        formatIdea={formatClockTime}
        onSelect={setTime}
      />
      <TimeField label={t('pactTypes.wake.timeFact')} time={time} onChange={setTime} />
      <Button title={t('common.continue')} onPress={() => onAnswer({ habit: { time } })} />
    </Column>
  );
}
