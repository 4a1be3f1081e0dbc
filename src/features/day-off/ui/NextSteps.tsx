import type { ReactNode } from 'react';

import { getPactType } from '@/features/pact-types/pactTypes';
import { LIMITS } from '@/shared/api/limits.gen';
import type { Habit } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Notice } from '@/shared/ui/Notice';
import { Section } from '@/shared/ui/Section';
import { Column } from '@/shared/ui/Stack';

type Props = { habit: Habit };

export function NextSteps({ habit }: Props): ReactNode {
  const { hasRestDays } = getPactType(habit.type);
  return (
    <Section title={t('dayOff.next.title')}>
      <Column gap="xs">
        <Notice icon="people-outline" text={t('dayOff.next.vote', { hours: LIMITS.voteHours })} />
        <Notice
          icon="bed-outline"
          text={t(hasRestDays ? 'dayOff.next.approvedWeekly' : 'dayOff.next.approved')}
        />
        <Notice icon="time-outline" text={t('dayOff.next.declined')} />
      </Column>
    </Section>
  );
}
