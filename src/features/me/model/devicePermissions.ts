import type { Adapters } from '@/shared/adapters/Adapters';
import type { HealthPermission } from '@/shared/adapters/HealthSource';
import type { Tone } from '@/shared/theme/tones';
import type { IconName } from '@/shared/ui/Icon';

export type DevicePermission = {
  /** Also the key of its strings in permissions.json. */
  name: 'notifications' | 'location' | 'camera' | 'health';
  icon: IconName;
  tone: Tone;
  getStatus: (adapters: Adapters) => Promise<HealthPermission>;
  requestAccess: (adapters: Adapters) => Promise<HealthPermission>;
  /** For a permission that the app's page in Settings does not list. */
  openSettings?: (adapters: Adapters) => Promise<void>;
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
  {
    name: 'health',
    icon: 'heart',
    tone: 'teal',
    getStatus: ({ health }) => health.getPermission(),
    requestAccess: ({ health }) => health.requestPermission(),
    openSettings: ({ health }) => health.openSettings(),
  },
];
