import type { ReactNode } from 'react';

import type { PactType } from '@/features/pact-types/PactTypeDefinition';
import { getPactType, PACT_TYPES } from '@/features/pact-types/pactTypes';
import { OptionCard } from '@/features/pact-types/setup/OptionCard';
import { t } from '@/shared/i18n/i18n';
import { Column } from '@/shared/ui/Stack';

type Props = { onSelect: (type: PactType) => void };

export function TypeInput({ onSelect }: Props): ReactNode {
  return (
    <Column gap="sm">
      {PACT_TYPES.map((type) => (
        <OptionCard
          key={type}
          icon={getPactType(type).icon}
          tone={getPactType(type).tone}
          title={t(`newPact.${type}.choice`)}
          caption={t(`newPact.${type}.caption`)}
          onPress={() => onSelect(type)}
        />
      ))}
    </Column>
  );
}
