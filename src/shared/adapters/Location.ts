import type { PermissionStatus } from './PermissionStatus';

export type Coordinates = { latitude: number; longitude: number };

export type Position = Coordinates & {
  /** The radius of uncertainty, or null when the device reports none. */
  accuracyMeters: number | null;
};

/** Location while the app is in use. */
export type Location = {
  getPermission: () => Promise<PermissionStatus>;
  /** Shows the system prompt, unless the system already has a final answer. */
  requestPermission: () => Promise<PermissionStatus>;
  /** Takes a new fix. Rejects when location services are off or the fix times out. */
  getPosition: () => Promise<Position>;
};
