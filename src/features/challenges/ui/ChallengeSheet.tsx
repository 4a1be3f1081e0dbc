import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { getReasonDraft, setReasonDraft } from '@/features/polls/model/reasonDrafts';
import { useUserId } from '@/features/session/model/sessionStore';
import { LIMITS } from '@/shared/api/limits.gen';
import type { FeedItem } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatDate } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Notice } from '@/shared/ui/Notice';
import { Seal } from '@/shared/ui/Seal';
import { Sheet } from '@/shared/ui/Sheet';
import { Column } from '@/shared/ui/Stack';

import { useOpenChallenge } from '../model/useOpenChallenge';

type Props = { item: FeedItem; onClose: () => void };

/** Closing the sheet keeps the reason for the next time it opens on `item`. */
export function ChallengeSheet({ item: { checkIn, person }, onClose }: Props): ReactNode {
  const userId = useUserId();
  const { mutate, isPending } = useOpenChallenge(checkIn);
  const { control, getValues, handleSubmit } = useForm({
    mode: 'onChange',
    defaultValues: { reason: getReasonDraft(userId, checkIn.id) },
  });
  const name = person.displayName;

  function closeWithDraft(): void {
    setReasonDraft(userId, checkIn.id, getValues('reason'));
    onClose();
  }

  function submitChallenge({ reason }: { reason: string }): void {
    mutate(reason.trim(), {
      onSuccess: ({ id }) => {
        onClose();
        router.push(`/vote/${id}`);
      },
    });
  }

  return (
    <Sheet
      title={t('votes.open.title', { name })}
      subtitle={formatDate(checkIn.date, 'EEEE d MMMM')}
      accessory={<Seal emoji={checkIn.seal} size={48} />}
      onClose={closeWithDraft}
    >
      <FormTextField
        control={control}
        name="reason"
        label={t('votes.open.field')}
        placeholder={t('votes.open.placeholder')}
        requiredMessage={t('votes.open.required')}
        characterLimit={LIMITS.challengeReasonLength}
        multiline
      />
      <Column gap="xs">
        <Notice icon="eye-outline" text={t('votes.open.visibility', { name })} />
        <Notice icon="time-outline" text={t('votes.open.duration', { hours: LIMITS.voteHours })} />
        <Notice icon="people-outline" text={t('votes.open.result')} />
      </Column>
      <Button
        title={t('votes.open.submit')}
        isLoading={isPending}
        onPress={handleSubmit(submitChallenge)}
      />
    </Sheet>
  );
}
