import type { Location, Position } from '@/shared/adapters/Location';
import type { PermissionStatus } from '@/shared/adapters/PermissionStatus';

const PERMISSIONS: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  denied: 'denied',
  prompt: 'undetermined',
};

async function getPermission(): Promise<PermissionStatus> {
  return PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state];
}

function getPosition(): Promise<Position> {
  return new Promise((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ latitude, longitude, accuracyMeters: accuracy }),
      reject,
    ),
  );
}

/** The browser's own geolocation, which DevTools and Playwright can override. */
export const location: Location = {
  getPermission,
  // A browser prompts only on a position request, whatever that request's outcome.
  requestPermission: () => getPosition().then(getPermission, getPermission),
  getPosition,
};
