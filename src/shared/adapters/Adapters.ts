import type { ComponentType } from 'react';

import type { AppleSignIn } from './AppleSignIn';
import type { Clock } from './Clock';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Haptics } from './Haptics';
import type { Locale } from './Locale';
import type { Network } from './Network';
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
  network: Network;
  secureStorage: SecureStorage;
  sharing: Sharing;
};
