import type { Sharing } from '@/shared/adapters/Sharing';

import { recordDeviceCall } from './controls';

export const sharing: Sharing = {
  shareText: async (text) => recordDeviceCall('shareText', text),
  // In the browser a View is a DOM element, and its text shows what the image would hold.
  shareViewImage: async (view, fileName) =>
    recordDeviceCall('shareViewImage', (view as unknown as HTMLElement).innerText, fileName),
};
