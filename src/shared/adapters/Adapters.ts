import type { ComponentType } from 'react';

import type { AppleSignIn } from './AppleSignIn';
import type { Clock } from './Clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Haptics } from './Haptics';
import type { Locale } from './Locale';
import type { Location } from './Location';
import type { Network } from './Network';
import type { PlaceMapProps } from './PlaceMap';
import type { SecureStorage } from './SecureStorage';
import type { Sharing } from './Sharing';

/** Everything the app needs from the device. The entry point supplies the implementations. */
export type Adapters = {
  apiUrl: string;
  appleSignIn: AppleSignIn;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  haptics: Haptics;
  locale: Locale;
  location: Location;
  network: Network;
  /** Opens the app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Null when the build has no map keys. */
  PlaceMap: ComponentType<PlaceMapProps> | null;
  secureStorage: SecureStorage;
  sharing: Sharing;
};
