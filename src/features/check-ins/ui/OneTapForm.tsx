import type { ReactNode } from 'react';

import type { CheckInFormProps, PactType } from '@/features/pact-types/PactTypeDefinition';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';

/** The form of the pact types that measure nothing. */
export function OneTapForm({ habit, children, onSubmit }: CheckInFormProps<PactType>): ReactNode {
  return (
    <>
      {children}
      <Button title={t(`pactTypes.${habit.type}.checkInAction`)} onPress={() => onSubmit({})} />
    </>
  );
}
