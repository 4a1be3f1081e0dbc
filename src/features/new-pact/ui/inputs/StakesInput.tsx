import { useState, type ReactNode } from 'react';

import { LockedOption } from '@/features/billing/ui/LockedOption';
import { OptionCard } from '@/features/pact-types/setup/OptionCard';
import type { AnswerInputProps } from '@/features/pact-types/setup/PactSetup';
import type { Terms } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { Column } from '@/shared/ui/Stack';

import { ForfeitForm } from './ForfeitForm';

export function StakesInput({ draft, plan, onAnswer }: AnswerInputProps): ReactNode {
  const [isFormOpen, setIsFormOpen] = useState(false);
  const [typedStakes, setTypedStakes] = useState(draft.stakes);

  function closeForm(stakes: Terms['stakes']): void {
    setTypedStakes(stakes);
    setIsFormOpen(false);
  }

  if (isFormOpen) {
    return (
      <ForfeitForm
        initialStakes={typedStakes}
        onSubmit={(stakes) => onAnswer({ stakes })}
        onBack={closeForm}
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
