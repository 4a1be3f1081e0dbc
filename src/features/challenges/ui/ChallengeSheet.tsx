import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { PollRules } from '@/features/polls/ui/PollRules';
import { LIMITS } from '@/shared/api/limits.gen';
import type { FeedItem } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { useDraftForm } from '@/shared/storage/useDraftForm';
import { formatDate } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Seal } from '@/shared/ui/Seal';
import { Sheet } from '@/shared/ui/Sheet';

import { getChallengeDraftKey, useOpenChallenge } from '../model/useOpenChallenge';

type Props = { item: FeedItem; onClose: () => void };

export function ChallengeSheet({ item: { checkIn, person }, onClose }: Props): ReactNode {
  const { mutate, isPending } = useOpenChallenge(checkIn);
  const { control, handleSubmit } = useDraftForm<{ reason: string }>(
    getChallengeDraftKey(checkIn),
    { reason: '' },
  );
  const name = person.displayName;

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
      onClose={onClose}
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
      <PollRules
        rules={[
          { icon: 'eye-outline', text: t('votes.open.visibility', { name }) },
          { icon: 'time-outline', text: t('votes.open.duration', { hours: LIMITS.voteHours }) },
          { icon: 'people-outline', text: t('votes.open.result') },
        ]}
      />
      <Button
        title={t('votes.open.submit')}
        isLoading={isPending}
        onPress={handleSubmit(submitChallenge)}
      />
    </Sheet>
  );
}
