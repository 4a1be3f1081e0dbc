import type { Dependencies } from '../../dependencies.js';
import { LIMITS } from '../../domain/limits.js';
import { splitGraphemes } from '../../domain/text.js';
import { createSession } from '../sessions/service.js';
import { updateUser } from '../users/service.js';
import { storeRefreshToken } from './apple-tokens.js';
import { verifyAppleToken, type AppleIdentity } from './apple.js';
import { findAppleUser, insertAppleUser, linkAppleSubject, upsertEmailUser } from './queries.js';
import type { AppleSignInRequest, EmailSignInRequest, Session } from './schemas.js';
import { consumeSignInCode } from './sign-in-codes.js';

async function startSession(
  dependencies: Dependencies,
  userId: string,
  timeZone: string,
): Promise<Session> {
  const user = await updateUser(dependencies, userId, { timeZone });
  return { token: await createSession(dependencies, userId), user };
}

/** Creates the account if it is absent. The caller must have proof that the user owns `email`. */
export async function signInWithVerifiedEmail(
  dependencies: Dependencies,
  request: { email: string; timeZone: string },
): Promise<Session> {
  const user = await upsertEmailUser(dependencies.pool, request, dependencies.clock.now());
  return startSession(dependencies, user.id, request.timeZone);
}

export async function signInWithCode(
  dependencies: Dependencies,
  request: EmailSignInRequest,
): Promise<Session> {
  await consumeSignInCode(dependencies, request.email, request.code);
  return signInWithVerifiedEmail(dependencies, request);
}

/** The name comes from the Apple account, so a long one is shortened instead of refused. */
function shortenDisplayName(name: string): string | null {
  return splitGraphemes(name).slice(0, LIMITS.displayNameLength).join('').trim() || null;
}

async function resolveAppleUserId(
  dependencies: Dependencies,
  identity: AppleIdentity,
  request: AppleSignInRequest,
): Promise<string> {
  const { pool, clock } = dependencies;
  const displayName = shortenDisplayName(request.displayName ?? '');
  const newUser = { ...identity, displayName, timeZone: request.timeZone };
  const user =
    (await findAppleUser(pool, identity.subject)) ??
    (await linkAppleSubject(pool, identity.subject, identity.email)) ??
    (await insertAppleUser(pool, newUser, clock.now()));
  // Without a user, a concurrent sign-in has just created the account, and a second pass finds it.
  return user?.id ?? resolveAppleUserId(dependencies, identity, request);
}

export async function signInWithApple(
  dependencies: Dependencies,
  request: AppleSignInRequest,
): Promise<Session> {
  const identity = await verifyAppleToken(dependencies, request.identityToken, request.nonce);
  const userId = await resolveAppleUserId(dependencies, identity, request);
  if (request.authorizationCode) {
    const user = { id: userId, subject: identity.subject };
    await storeRefreshToken(dependencies, user, request.authorizationCode);
  }
  return startSession(dependencies, userId, request.timeZone);
}
