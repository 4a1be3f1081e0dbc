import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import type { Coordinates } from '@/shared/adapters/Location';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { FormTextField } from '@/shared/ui/FormTextField';
import { Sheet } from '@/shared/ui/Sheet';

import { ARRIVAL_RADIUS_METERS } from '../model/checkArrival';
import { formatCoordinates, parseCoordinates } from '../model/coordinatesText';
import { CurrentPositionButton } from './CurrentPositionButton';
import { PlaceView } from './PlaceView';

const MAP_SHARE_OF_WINDOW = 0.3;

type Props = {
  placeName: string;
  initialValue?: Coordinates;
  onConfirm: (coordinates: Coordinates) => void;
  onClose: () => void;
};

function findCoordinatesError(text: string): string | undefined {
  const { error } = parseCoordinates(text);
  return error && t(`places.picker.errors.${error}`);
}

export function PlacePickerSheet({
  placeName,
  initialValue,
  onConfirm,
  onClose,
}: Props): ReactNode {
  const windowHeight = useWindowDimensions().height;
  const { control, clearErrors, handleSubmit, setValue } = useForm({
    defaultValues: { text: initialValue ? formatCoordinates(initialValue) : '' },
  });
  // The text is the only copy of the pin, so the field and the map cannot disagree.
  const pin = parseCoordinates(useWatch({ control, name: 'text' })).coordinates;
  const [center, setCenter] = useState(initialValue ?? null);

  function movePin(coordinates: Coordinates): void {
    setValue('text', formatCoordinates(coordinates), { shouldValidate: true });
  }

  function centerPin(coordinates: Coordinates): void {
    movePin(coordinates);
    setCenter(coordinates);
  }

  function changeText(text: string): void {
    setValue('text', text);
    const { coordinates } = parseCoordinates(text);
    if (!coordinates) return;
    clearErrors();
    setCenter(coordinates);
  }

  const confirmPin = handleSubmit(() => pin && onConfirm(pin));

  return (
    <Sheet
      title={t('places.picker.title', { placeName })}
      subtitle={t('places.picker.subtitle')}
      onClose={onClose}
    >
      <Card isFlush>
        <PlaceView
          height={Math.round(windowHeight * MAP_SHARE_OF_WINDOW)}
          center={center}
          pin={pin}
          emptyText={t('places.picker.empty')}
          onPinChange={movePin}
        />
      </Card>
      <CurrentPositionButton onLocate={centerPin} />
      <FormTextField
        control={control}
        name="text"
        label={t('places.picker.coordinates')}
        placeholder={t('places.picker.placeholder')}
        hint={
          pin
            ? t('places.picker.pinnedHint', { radiusMeters: ARRIVAL_RADIUS_METERS })
            : t('places.picker.emptyHint')
        }
        requiredMessage={t('places.picker.errors.required')}
        findError={findCoordinatesError}
        onChangeText={changeText}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button title={t('places.picker.confirm')} onPress={() => void confirmPin()} />
    </Sheet>
  );
}
