import type { ReactNode } from 'react';

import { getPactType } from '@/features/pact-types/pactTypes';
import { PollRules } from '@/features/polls/ui/PollRules';
import { LIMITS } from '@/shared/api/limits.gen';
import type { Habit } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Section } from '@/shared/ui/Section';

type Props = { habit: Habit };

export function NextSteps({ habit }: Props): ReactNode {
  const { hasRestDays } = getPactType(habit.type);
  return (
    <Section title={t('dayOff.next.title')}>
      <PollRules
        rules={[
          { icon: 'people-outline', text: t('dayOff.next.vote', { hours: LIMITS.voteHours }) },
          {
            icon: 'bed-outline',
            text: t(hasRestDays ? 'dayOff.next.approvedWeekly' : 'dayOff.next.approved'),
          },
          { icon: 'time-outline', text: t('dayOff.next.declined') },
        ]}
      />
    </Section>
  );
}
