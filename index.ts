import { parseApiUrl } from '@/device/apiUrl';
import { createDeviceAdapters } from '@/device/deviceAdapters';
import { registerApp } from '@/shell/registerApp';

registerApp(createDeviceAdapters(parseApiUrl(process.env.EXPO_PUBLIC_API_URL)));
