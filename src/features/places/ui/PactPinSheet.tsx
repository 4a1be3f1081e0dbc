import type { ReactNode } from 'react';

import type { Coordinates } from '@/shared/adapters/Location';
import { t } from '@/shared/i18n/i18n';
import { showToast } from '@/shared/ui/toast';

import { savePlacePin, usePlacePin } from '../model/placePins';
import { PlacePickerSheet } from './PlacePickerSheet';

type Props = { pactId: string; placeName: string; onClose: () => void };

/** The place picker for a pact that exists, which saves the pin on this device. */
export function PactPinSheet({ pactId, placeName, onClose }: Props): ReactNode {
  const pin = usePlacePin(pactId);

  function savePin(coordinates: Coordinates): void {
    savePlacePin(pactId, coordinates).then(onClose, () =>
      showToast(t('places.saveFailed'), 'error'),
    );
  }

  return (
    <PlacePickerSheet
      placeName={placeName}
      initialValue={pin ?? undefined}
      onConfirm={savePin}
      onClose={onClose}
    />
  );
}
