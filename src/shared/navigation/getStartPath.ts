type StartPath = '/' | '/onboarding' | '/sign-in';

/** The first route that the root navigator's guards allow for `session`. */
export function getStartPath(session: { isOnboarded: boolean } | null): StartPath {
  if (!session) return '/sign-in';
  return session.isOnboarded ? '/' : '/onboarding';
}
