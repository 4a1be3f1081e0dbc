import { locale } from '@/device/locale';
import type { Adapters } from '@/shared/adapters/Adapters';

import { devApiUrl } from '../devApi';
import { devClock } from '../devClock';
import { TextDateTimePicker } from '../TextDateTimePicker';
import { appleSignIn } from './appleSignIn';
import { haptics } from './haptics';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export const browserAdapters: Adapters = {
  apiUrl: devApiUrl,
  appleSignIn,
  clock: devClock,
  DateTimePicker: TextDateTimePicker,
  haptics,
  locale,
  network,
  secureStorage,
  sharing,
};
