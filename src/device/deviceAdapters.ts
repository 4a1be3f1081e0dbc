import { Linking } from 'react-native';

import type { Adapters } from '@/shared/adapters/Adapters';

import { appleSignIn } from './appleSignIn';
import { backgroundTask } from './backgroundTask';
import { unavailableBilling } from './billing';
import { clock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { files } from './files';
import { haptics } from './haptics';
import { locale } from './locale';
import { location } from './location';
import { createPlaceMap } from './map/createPlaceMap';
import { network } from './network';
import { photos } from './photos';
import { createPlatformAdapters } from './platformAdapters';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    ...createPlatformAdapters(),
    apiUrl,
    appleSignIn,
    backgroundTask,
    billing: unavailableBilling,
    clock,
    DateTimePicker,
    files,
    haptics,
    locale,
    location,
    network,
    openAppSettings: () => Linking.openSettings(),
    photos,
    PlaceMap: createPlaceMap({
      mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
      googleMapsApiKey: process.env.EXPO_PUBLIC_GOOGLE_MAPS_API_KEY,
    }),
    push,
    secureStorage,
    sharing,
  };
}
