import { useState, type ReactNode } from 'react';

import { ARRIVAL_RADIUS_METERS } from '@/features/places/model/checkArrival';
import { usePlacePin } from '@/features/places/model/placePins';
import { PactPinSheet } from '@/features/places/ui/PactPinSheet';
import { PlaceView } from '@/features/places/ui/PlaceView';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { t } from '@/shared/i18n/i18n';
import { formatClockTime, formatTimeZoneCity } from '@/shared/time/format';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { ListRow } from '@/shared/ui/ListRow';

import type { DetailSectionProps } from '../PactTypeDefinition';

export function PlaceSection({ detail: { pact }, habit }: DetailSectionProps<'ontime'>): ReactNode {
  const { locale } = useAdapters();
  const pin = usePlacePin(pact.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const values = { time: formatClockTime(habit.time), radiusMeters: ARRIVAL_RADIUS_METERS };
  const caption =
    pact.timeZone && pact.timeZone !== locale.getTimeZone()
      ? t('places.card.captionWithZone', { ...values, city: formatTimeZoneCity(pact.timeZone) })
      : t('places.card.caption', values);

  return (
    <Card isFlush>
      <PlaceView height={152} center={pin} pin={pin} emptyText={t('places.card.empty')} />
      <ListRow
        title={habit.placeName}
        caption={caption}
        trailing={
          <Button
            title={t(pin ? 'places.card.change' : 'places.card.pin')}
            label={t(pin ? 'places.card.changeLabel' : 'places.pinAction')}
            variant={pin ? 'outlined' : 'tinted'}
            size="medium"
            onPress={() => setIsPickerOpen(true)}
          />
        }
      />
      {isPickerOpen && (
        <PactPinSheet
          pactId={pact.id}
          placeName={habit.placeName}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Card>
  );
}
