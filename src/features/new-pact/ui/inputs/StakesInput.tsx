import { useState, type ReactNode } from 'react';

import { LockedOption } from '@/features/billing/ui/LockedOption';
import { OptionCard } from '@/features/pact-types/setup/OptionCard';
import type { AnswerInputProps } from '@/features/pact-types/setup/PactSetup';
import { t } from '@/shared/i18n/i18n';
import { Column } from '@/shared/ui/Stack';

import { ForfeitForm } from './ForfeitForm';

export function StakesInput({ draft, plan, onAnswer }: AnswerInputProps): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  if (isFormOpen) {
    return (
      <ForfeitForm
        initialStakes={draft.stakes}
        onSubmit={(stakes) => onAnswer({ stakes })}
        onBack={() => setIsFormOpen(false)}
      />
    );
  }
  return (
    <Column gap="sm">
      {plan.canCreateMoneyPact ? (
        <OptionCard
          icon="restaurant"
          {...t('newPact.stakes.forfeit', { returnObjects: true })}
          onPress={() => setIsFormOpen(true)}
        />
      ) : (
        <LockedOption
          benefit="pacts"
          icon="restaurant"
          title={t('newPact.stakes.forfeit.title')}
          caption={t('newPact.stakes.lockedCaption')}
        />
      )}
      <OptionCard
        icon="trophy"
        tone="warning"
        {...t('newPact.stakes.none', { returnObjects: true })}
        onPress={() => onAnswer({ stakes: null })}
      />
    </Column>
  );
}
