import type { ReactNode } from 'react';

import type { PactType } from '@/features/pact-types/PactTypeDefinition';
import { getPactType } from '@/features/pact-types/pactTypes';
import { t } from '@/shared/i18n/i18n';
import { Pill } from '@/shared/ui/Pill';

type Props = {
  type: PactType;
  /** Replaces the name of the type. */
  text?: string;
};

export function PactTypePill({ type, text }: Props): ReactNode {
  const { icon, tone } = getPactType(type);
  return <Pill icon={icon} tone={tone} text={text ?? t(`pactTypes.${type}.name`)} />;
}
