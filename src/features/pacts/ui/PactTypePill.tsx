import type { ReactNode } from 'react';

import type { PactType } from '@/features/pact-types/PactTypeDefinition';
import { getPactType } from '@/features/pact-types/pactTypes';
import { t } from '@/shared/i18n/i18n';
import { Pill } from '@/shared/ui/Pill';

type Props = { type: PactType };

export function PactTypePill({ type }: Props): ReactNode {
  const { icon, tone } = getPactType(type);
  return <Pill icon={icon} tone={tone} text={t(`pactTypes.${type}.name`)} />;
}
