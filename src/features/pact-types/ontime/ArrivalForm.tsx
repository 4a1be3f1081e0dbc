import { useState, type ReactNode } from 'react';

import { usePlacePin } from '@/features/places/model/placePins';
import { useArrivalCheck } from '@/features/places/model/useArrivalCheck';
import { ArrivalStatusCard } from '@/features/places/ui/ArrivalStatusCard';
import { LocationDeniedActions } from '@/features/places/ui/LocationDeniedActions';
import { PactPinSheet } from '@/features/places/ui/PactPinSheet';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

import type { CheckInFormProps } from '../PactTypeDefinition';

export function ArrivalForm({
  pact,
  habit: { placeName, allowManualArrival },
  children,
  onSubmit,
}: CheckInFormProps<'ontime'>): ReactNode {
  const { status, isLocating, verifyArrival } = useArrivalCheck(usePlacePin(pact.id));
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function submitArrival(): Promise<void> {
    const arrivedAt = await verifyArrival();
    if (arrivedAt) onSubmit({ source: 'arrival', checkedInAt: arrivedAt.toISOString() });
  }

  function renderActions(): ReactNode {
    if (status.outcome === 'denied') {
      return (
        <LocationDeniedActions
          isManualAllowed={allowManualArrival}
          onManualCheckIn={() => onSubmit({ source: 'manual' })}
        />
      );
    }
    if (status.outcome === 'noPin') {
      return <Button title={t('places.pinAction')} onPress={() => setIsPickerOpen(true)} />;
    }
    return (
      <Column gap="xs">
        <Button
          title={t(status.outcome === 'ready' ? 'pactTypes.ontime.checkInAction' : 'common.retry')}
          isLoading={isLocating}
          onPress={() => void submitArrival()}
        />
        {status.outcome === 'tooFar' && (
          <Button
            title={t('places.arrival.checkPin')}
            variant="plain"
            size="medium"
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </Column>
    );
  }

  return (
    <>
      <ArrivalStatusCard
        status={status}
        placeName={placeName}
        isManualAllowed={allowManualArrival}
      />
      {children}
      {renderActions()}
      {isPickerOpen && (
        <PactPinSheet
          pactId={pact.id}
          placeName={placeName}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
