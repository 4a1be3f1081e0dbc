import type { ReactNode } from 'react';

import { useSignOut } from '@/features/session/model/useSignOut';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { email: string | null };

export function SwitchAccount({ email }: Props): ReactNode {
  const signOut = useSignOut();
  return (
    <Column>
      {email !== null && (
        <Text variant="caption" tone="neutral" align="center">
          {t('onboarding.signedInAs', { email })}
        </Text>
      )}
      <Button title={t('onboarding.signOut')} variant="plain" size="medium" onPress={signOut} />
    </Column>
  );
}
