import type { ComponentType } from 'react';
import { Platform } from 'react-native';

import type { PlaceMapProps } from '@/shared/adapters/PlaceMap';

import { MapboxMap } from './MapboxMap';

type MapSettings = { mapboxToken?: string; googleMapsApiKey?: string };

/** Returns null without the keys. On Android, react-native-maps crashes without Google's key. */
export function createPlaceMap({
  mapboxToken,
  googleMapsApiKey,
}: MapSettings): ComponentType<PlaceMapProps> | null {
  if (!mapboxToken || (Platform.OS === 'android' && !googleMapsApiKey)) return null;
  return function PlaceMap(props) {
    return <MapboxMap accessToken={mapboxToken} {...props} />;
  };
}
