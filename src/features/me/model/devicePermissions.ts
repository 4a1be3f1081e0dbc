import type { Adapters } from '@/shared/adapters/Adapters';
import type { PermissionStatus } from '@/shared/adapters/PermissionStatus';
import type { Tone } from '@/shared/theme/tones';
import type { IconName } from '@/shared/ui/Icon';

export type DevicePermission = {
  /** Also the key of its strings in permissions.json. */
  name: 'notifications' | 'location' | 'camera';
  icon: IconName;
  tone: Tone;
  getStatus: (adapters: Adapters) => Promise<PermissionStatus>;
  requestAccess: (adapters: Adapters) => Promise<PermissionStatus>;
};

export const DEVICE_PERMISSIONS: readonly DevicePermission[] = [
  {
    name: 'notifications',
    icon: 'notifications',
    tone: 'brand',
    getStatus: ({ push }) => push.getPermission(),
    requestAccess: ({ push }) => push.requestPermission(),
  },
  {
    name: 'location',
    icon: 'location',
    tone: 'info',
    getStatus: ({ location }) => location.getPermission(),
    requestAccess: ({ location }) => location.requestPermission(),
  },
  {
    name: 'camera',
    icon: 'camera',
    tone: 'violet',
    getStatus: ({ photos }) => photos.getCameraPermission(),
    requestAccess: ({ photos }) => photos.requestCameraPermission(),
  },
];
