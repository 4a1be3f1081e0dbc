import type { ComponentType } from 'react';

import type { AppleSignIn } from './AppleSignIn';
import type { BackgroundTask } from './BackgroundTask';
import type { Billing } from './Billing';
import type { Clock } from './Clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { ExactAlarms } from './ExactAlarms';
import type { Files } from './Files';
import type { Haptics } from './Haptics';
import type { HealthSource } from './HealthSource';
import type { Locale } from './Locale';
import type { Location } from './Location';
import type { Network } from './Network';
import type { Photos } from './Photos';
import type { PlaceMapProps } from './PlaceMap';
import type { PushGateway } from './PushGateway';
import type { SecureStorage } from './SecureStorage';
import type { Sharing } from './Sharing';
import type { Widget } from './Widget';

/** Everything the app needs from the device. The entry point supplies the implementations. */
export type Adapters = {
  apiUrl: string;
  appleSignIn: AppleSignIn;
  backgroundTask: BackgroundTask;
  billing: Billing;
  clock: Clock;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  exactAlarms: ExactAlarms;
  files: Files;
  haptics: Haptics;
  health: HealthSource;
  locale: Locale;
  location: Location;
  network: Network;
  /** Opens the app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  photos: Photos;
  /** Null when the build has no map keys. */
  PlaceMap: ComponentType<PlaceMapProps> | null;
  push: PushGateway;
  secureStorage: SecureStorage;
  sharing: Sharing;
  widget: Widget;
};
