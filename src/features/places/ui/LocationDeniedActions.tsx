import type { ReactNode } from 'react';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';
import { showErrorToast } from '@/shared/ui/toast';

type Props = { isManualAllowed: boolean; onManualCheckIn: () => void };

export function LocationDeniedActions({ isManualAllowed, onManualCheckIn }: Props): ReactNode {
  const { openAppSettings } = useAdapters();
  return (
    <Column gap="sm">
      <Button
        title={t('places.arrival.openSettings')}
        onPress={() => void openAppSettings().catch(showErrorToast)}
      />
      {isManualAllowed && (
        <Button
          title={t('places.arrival.manualAction')}
          variant="outlined"
          onPress={onManualCheckIn}
        />
      )}
    </Column>
  );
}
