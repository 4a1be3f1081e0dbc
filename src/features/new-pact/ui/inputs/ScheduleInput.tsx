import { useState, type ReactNode } from 'react';

import type {
  AnswerInputProps,
  DayPreset,
  ScheduleQuestion,
} from '@/features/pact-types/setup/PactSetup';
import { TimeField } from '@/features/pact-types/setup/TimeField';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Chip } from '@/shared/ui/Chip';
import { FieldError } from '@/shared/ui/FieldError';
import { Column, Row } from '@/shared/ui/Stack';

import { WeekdayToggles } from './WeekdayToggles';

type Props = Omit<AnswerInputProps, 'plan'> & { question: ScheduleQuestion };

export function ScheduleInput({ question, draft, onAnswer }: Props): ReactNode {
  const { dayPresets, timeLabel } = question;
  const [days, setDays] = useState(draft.days);
  const [preset, setPreset] = useState(dayPresets.find((item) => item.days.join() === days.join()));
  const [time, setTime] = useState('time' in draft.habit ? draft.habit.time : undefined);

  function selectPreset(selectedPreset: DayPreset): void {
    setPreset(selectedPreset);
    setDays(selectedPreset.days);
  }

  return (
    <Column gap="md">
      {timeLabel && time && <TimeField label={timeLabel} time={time} onChange={setTime} />}
      <Row wrap role="radiogroup">
        {dayPresets.map((item) => (
          <Chip
            key={item.label}
            role="radio"
            fill
            text={item.label}
            isSelected={item === preset}
            onPress={() => selectPreset(item)}
          />
        ))}
        <Chip
          role="radio"
          fill
          text={t('newPact.days.pick')}
          isSelected={!preset}
          onPress={() => setPreset(undefined)}
        />
      </Row>
      {!preset && <WeekdayToggles days={days} onChange={setDays} />}
      {days.length === 0 && <FieldError message={t('newPact.days.required')} />}
      <Button
        title={t('common.continue')}
        isDisabled={days.length === 0}
        onPress={() => onAnswer(timeLabel ? { days, habit: { time } } : { days })}
      />
    </Column>
  );
}
