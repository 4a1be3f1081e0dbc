import type { Dependencies } from '../../dependencies.js';
import { addMilliseconds, HOUR_MS } from '../../domain/dates.js';
import {
  claimDueRevocations,
  deleteRevocation,
  updateRefreshToken,
} from './apple-token-queries.js';

const RETRY_DELAY_MS = HOUR_MS;

/** The token serves only a later revocation, so a failed exchange does not fail the sign-in. */
export async function storeRefreshToken(
  { appleClient, pool, logger }: Dependencies,
  user: { id: string; subject: string },
  authorizationCode: string,
): Promise<void> {
  const grant = await appleClient?.exchangeCode(authorizationCode).catch((error: unknown) => {
    logger.warn({ error }, "Exchanging Apple's authorization code failed");
  });
  if (grant?.subject === user.subject) await updateRefreshToken(pool, user.id, grant.refreshToken);
}

/** A failure leaves the queued revocation for the settle job. */
export async function sendRevocation(
  { appleClient, pool, logger }: Dependencies,
  refreshToken: string,
): Promise<void> {
  if (!appleClient) return;
  try {
    await appleClient.revokeToken(refreshToken);
  } catch (error) {
    logger.warn({ error }, "Revoking Apple's refresh token failed, and will be retried");
    return;
  }
  await deleteRevocation(pool, refreshToken);
}

export async function sendDueRevocations(dependencies: Dependencies): Promise<void> {
  const now = dependencies.clock.now();
  const times = { now, retryAt: addMilliseconds(now, RETRY_DELAY_MS) };
  for (const { refreshToken } of await claimDueRevocations(dependencies.pool, times)) {
    await sendRevocation(dependencies, refreshToken);
  }
}
