import { useState, type ReactNode } from 'react';

import type { Coordinates } from '@/shared/adapters/Location';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Notice } from '@/shared/ui/Notice';
import { SettingsNotice } from '@/shared/ui/SettingsNotice';
import { Column } from '@/shared/ui/Stack';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { isAccurate } from '../model/checkArrival';
import { useLocator } from '../model/useLocator';

type Props = { onLocate: (coordinates: Coordinates) => void };

export function CurrentPositionButton({ onLocate }: Props): ReactNode {
  const { isDenied, isLocating, hasFailed, requestFix } = useLocator();
  const [isInaccurate, setIsInaccurate] = useState(false);
  const inaccuracyWarning = isInaccurate ? t('places.picker.inaccurate') : undefined;
  const warning = hasFailed ? t('places.noFix') : inaccuracyWarning;
  useAnnouncement(warning);

  async function locateUser(): Promise<void> {
    const position = (await requestFix())?.position;
    setIsInaccurate(position !== undefined && !isAccurate(position));
    if (position) onLocate({ latitude: position.latitude, longitude: position.longitude });
  }

  if (isDenied) return <SettingsNotice icon="navigate-outline" text={t('places.picker.denied')} />;
  return (
    <Column gap="sm">
      <Button
        title={t('places.picker.usePosition')}
        icon="navigate"
        variant="tinted"
        size="medium"
        isLoading={isLocating}
        onPress={() => void locateUser()}
      />
      {warning && <Notice icon="radio-outline" tone="warning" text={warning} />}
    </Column>
  );
}
