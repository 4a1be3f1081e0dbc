import type { Adapters } from '@/shared/adapters/Adapters';

import { appleSignIn } from './appleSignIn';
import { clock } from './clock';
import { DateTimePicker } from './DateTimePicker';
import { haptics } from './haptics';
import { locale } from './locale';
import { network } from './network';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';

export function createDeviceAdapters(apiUrl: string): Adapters {
  return {
    apiUrl,
    appleSignIn,
    clock,
    DateTimePicker,
    haptics,
    locale,
    network,
    secureStorage,
    sharing,
  };
}
