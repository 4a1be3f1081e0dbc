import type { ReactNode } from 'react';

import { LockedOption } from '@/features/billing/ui/LockedOption';
import type { PactDraft } from '@/features/pact-types/setup/PactSetup';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

import { isMoneyPactLimitError } from '../../model/describeCreateError';
import type { CreatePactMutation } from '../../model/useCreatePact';

type Props = { draft: PactDraft; creation: CreatePactMutation; onRemoveStakes: () => void };

export function ConfirmInput({ draft, creation, onRemoveStakes }: Props): ReactNode {
  if (isMoneyPactLimitError(creation.error)) {
    return (
      <Column gap="sm">
        <LockedOption
          benefit="pacts"
          icon="restaurant"
          title={t('newPact.confirm.keepForfeit')}
          caption={t('newPact.stakes.lockedCaption')}
        />
        <Button title={t('newPact.confirm.dropForfeit')} icon="trophy" onPress={onRemoveStakes} />
      </Column>
    );
  }
  return (
    <Button
      title={t(creation.isError ? 'common.retry' : 'newPact.confirm.create')}
      isLoading={creation.isPending || creation.isSuccess}
      onPress={() => creation.mutate(draft)}
    />
  );
}
