import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { PactTypePill } from '@/features/pacts/ui/PactTypePill';
import { LIMITS } from '@/shared/api/limits.gen';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { useDraftForm } from '@/shared/storage/useDraftForm';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Chip } from '@/shared/ui/Chip';
import { FormTextField } from '@/shared/ui/FormTextField';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Row } from '@/shared/ui/Stack';

import { getDayOffDraftKey, type DayOffInput } from '../model/useRequestDayOff';
import { DateChoices } from './DateChoices';
import { NextSteps } from './NextSteps';

type Props = {
  pact: Pact;
  roundId: string;
  requestableDates: readonly string[];
  initialDates: string[];
  isSending: boolean;
  onSubmit: (input: DayOffInput) => void;
};

const REASON_IDEAS = [
  { key: 'ill', icon: 'thermometer-outline' },
  { key: 'travelling', icon: 'airplane-outline' },
  { key: 'family', icon: 'home-outline' },
] as const;

export function DayOffForm({
  pact,
  roundId,
  requestableDates,
  initialDates,
  isSending,
  onSubmit,
}: Props): ReactNode {
  const { control, formState, handleSubmit, setValue } = useDraftForm<{ reason: string }>(
    getDayOffDraftKey(roundId),
    { reason: '' },
  );
  const reason = useWatch({ control, name: 'reason' });
  const [selectedDates, setSelectedDates] = useState(initialDates);
  // A selected date stops being requestable at midnight, or after a check-in.
  const dates = requestableDates.filter((date) => selectedDates.includes(date));
  const isDateMissing = formState.isSubmitted && dates.length === 0 && !isSending;

  function submitRequest(): void {
    if (dates.length > 0) onSubmit({ roundId, dates, reason: reason.trim() });
  }

  return (
    <>
      <ScrollContent>
        <Row>
          <PactTypePill type={pact.terms.habit.type} text={pact.terms.title} />
        </Row>
        <DateChoices
          dates={requestableDates}
          selectedDates={dates}
          error={isDateMissing ? t('dayOff.dates.required') : undefined}
          onChange={setSelectedDates}
        />
        <FormTextField
          control={control}
          name="reason"
          label={t('dayOff.reason.label')}
          placeholder={t('dayOff.reason.placeholder')}
          requiredMessage={t('dayOff.reason.required')}
          characterLimit={LIMITS.dayOffReasonLength}
          multiline
        />
        {reason.trim() === '' && (
          <Row wrap>
            {REASON_IDEAS.map(({ key, icon }) => (
              <Chip
                key={key}
                icon={icon}
                text={t(`dayOff.ideas.${key}.name`)}
                onPress={() =>
                  setValue('reason', t(`dayOff.ideas.${key}.reason`), { shouldValidate: true })
                }
              />
            ))}
          </Row>
        )}
        <NextSteps habit={pact.terms.habit} />
      </ScrollContent>
      <ActionBar
        primary={{
          title: t('dayOff.submit', { count: Math.max(1, dates.length) }),
          isLoading: isSending,
          onPress: handleSubmit(submitRequest),
        }}
      />
    </>
  );
}
