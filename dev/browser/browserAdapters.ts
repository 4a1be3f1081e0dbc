import { locale } from '@/device/locale';
import type { Adapters } from '@/shared/adapters/Adapters';

import { devApiUrl } from '../devApi';
import { devBilling } from '../devBilling';
import { devClock } from '../devClock';
import { TextDateTimePicker } from '../TextDateTimePicker';
import { appleSignIn } from './appleSignIn';
import { backgroundTask } from './backgroundTask';
import { recordDeviceCall } from './controls';
import { exactAlarms } from './exactAlarms';
import { files } from './files';
import { haptics } from './haptics';
import { health } from './health';
import { location } from './location';
import { network } from './network';
import { photos } from './photos';
import { push } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { widget } from './widget';

export const browserAdapters: Adapters = {
  apiUrl: devApiUrl,
  appleSignIn,
  backgroundTask,
  billing: devBilling,
  clock: devClock,
  DateTimePicker: TextDateTimePicker,
  exactAlarms,
  files,
  haptics,
  health,
  // A browser reports no currency.
  locale: { ...locale, getCurrencyCode: () => 'USD' },
  location,
  network,
  openAppSettings: async () => recordDeviceCall('openAppSettings'),
  photos,
  PlaceMap: null,
  push,
  secureStorage,
  sharing,
  widget,
};
