import { useState, type ReactNode } from 'react';

import { LockedOption } from '@/features/billing/ui/LockedOption';
import type { AnswerInputProps } from '@/features/pact-types/setup/PactSetup';
import { LIMITS } from '@/shared/api/limits.gen';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';
import { Stepper } from '@/shared/ui/Stepper';

export function MemberLimitInput({ draft, plan, onAnswer }: AnswerInputProps): ReactNode {
  const [maxMembers, setMaxMembers] = useState(Math.min(draft.maxMembers, plan.maxMembers));
  const needsPro = maxMembers > LIMITS.freeMaxMembers;
  return (
    <Column gap="sm">
      <Stepper
        label={t('newPact.members.label')}
        caption={t(needsPro ? 'newPact.members.proCaption' : 'newPact.members.caption')}
        value={maxMembers}
        minValue={LIMITS.minMembers}
        maxValue={plan.maxMembers}
        onChange={setMaxMembers}
      />
      {plan.maxMembers < plan.proLimits.maxMembers && (
        <LockedOption
          benefit="members"
          icon="people"
          title={t('newPact.members.lockedTitle', { maxMembers: plan.maxMembers })}
          caption={t('newPact.members.lockedCaption', { maxMembers: plan.proLimits.maxMembers })}
        />
      )}
      <Button title={t('common.continue')} onPress={() => onAnswer({ maxMembers })} />
    </Column>
  );
}
