import { parseApiUrl } from '@/device/apiUrl';
import { createDeviceAdapters } from '@/device/deviceAdapters';
import { reloadOnTimeZoneChange } from '@/device/reloadOnTimeZoneChange';
import { registerApp } from '@/shell/registerApp';

reloadOnTimeZoneChange();
registerApp(createDeviceAdapters(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
