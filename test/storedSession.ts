import type { Session } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';

/** The secure storage entries of an app that has signed in with `session`. */
export function buildSecureStorageEntries({ token, user }: Schemas['Session']): [string, string][] {
  const isOnboarded = user.displayName !== null && user.pet !== null;
  const storedSession: Session = { token, userId: user.id, isOnboarded };
  return [['pawpact.session', JSON.stringify(storedSession)]];
}
