// Fast Refresh in the browser requires this import to come first.
import '@expo/metro-runtime';

import { Platform } from 'react-native';

import type { Adapters } from '@/shared/adapters/Adapters';
import { registerApp } from '@/shell/registerApp';

import { browserAdapters } from './browser/browserAdapters';
import { prepareBrowser } from './browser/prepareBrowser';
import { devApiUrl } from './devApi';
import { devBilling } from './devBilling';
import { devClock, followServerClock } from './devClock';
import { DevMenu } from './menu/DevMenu';

function loadPhoneAdapters(): Adapters {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a static import would load native modules in the browser
  const deviceModule: typeof import('@/device/deviceAdapters') = require('@/device/deviceAdapters');
  return { ...deviceModule.createDeviceAdapters(devApiUrl), billing: devBilling, clock: devClock };
}

const isBrowser = Platform.OS === 'web';
if (isBrowser) prepareBrowser();
void followServerClock();
registerApp(isBrowser ? browserAdapters : loadPhoneAdapters(), DevMenu);
