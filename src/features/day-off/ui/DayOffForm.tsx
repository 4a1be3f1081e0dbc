import { useEffect, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { PactTypePill } from '@/features/pacts/ui/PactTypePill';
import { getReasonDraft, setReasonDraft } from '@/features/polls/model/reasonDrafts';
import { useUserId } from '@/features/session/model/sessionStore';
import { LIMITS } from '@/shared/api/limits.gen';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Chip } from '@/shared/ui/Chip';
import { FormTextField } from '@/shared/ui/FormTextField';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Row } from '@/shared/ui/Stack';

import type { DayOffInput } from '../model/useRequestDayOff';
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

/** The reason is kept as a draft, so leaving the screen loses no text. */
export function DayOffForm({
  pact,
  roundId,
  requestableDates,
  initialDates,
  isSending,
  onSubmit,
}: Props): ReactNode {
  const userId = useUserId();
  const { control, handleSubmit, setValue } = useForm({
    mode: 'onChange',
    defaultValues: { dates: initialDates, reason: getReasonDraft(userId, roundId) },
  });
  const reason = useWatch({ control, name: 'reason' });
  useEffect(() => setReasonDraft(userId, roundId, reason), [userId, roundId, reason]);

  // A selected date stops being requestable at midnight, or after a check-in.
  function filterRequestable(dates: readonly string[]): string[] {
    return requestableDates.filter((date) => dates.includes(date));
  }
  const { field, fieldState } = useController({
    control,
    name: 'dates',
    rules: {
      validate: (dates) => filterRequestable(dates).length > 0 || t('dayOff.dates.required'),
    },
  });
  const dates = filterRequestable(field.value);

  return (
    <>
      <ScrollContent>
        <Row>
          <PactTypePill type={pact.terms.habit.type} text={pact.terms.title} />
        </Row>
        <DateChoices
          dates={requestableDates}
          selectedDates={dates}
          error={fieldState.error?.message}
          onChange={field.onChange}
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
          onPress: handleSubmit(() => onSubmit({ roundId, dates, reason: reason.trim() })),
        }}
      />
    </>
  );
}
