import { randomInt } from 'node:crypto';
import type { Dependencies } from '../../dependencies.js';
import { ApiError } from '../../domain/errors.js';
import { LIMITS } from '../../domain/limits.js';
import { hashText } from '../../hash.js';
import { createSignInMail } from '../../mail/sign-in-mail.js';
import { deleteCode, incrementAttemptCount, replaceCode } from './queries.js';

function hashCode(email: string, code: string): string {
  return hashText(`${email} ${code}`);
}

/**
 * Reads no account, so the response cannot reveal whether one exists. A repeat within the resend
 * interval succeeds without a second e-mail, and the first code stays valid.
 */
export async function sendSignInCode(
  { pool, clock, mailer, rateLimiter }: Dependencies,
  email: string,
): Promise<void> {
  await rateLimiter.consume('signInCodeByEmail', email);
  const length = LIMITS.signInCodeLength;
  const code = String(randomInt(10 ** length)).padStart(length, '0');
  const codeHash = hashCode(email, code);
  if (!(await replaceCode(pool, email, codeHash, clock.now()))) return;
  try {
    await mailer.send(createSignInMail(email, code));
  } catch (error) {
    // An unsent code must neither suppress the retry nor use up the address's limit.
    await deleteCode(pool, email, codeHash);
    await rateLimiter.refund('signInCodeByEmail', email);
    throw error;
  }
}

/** The attempt is counted before the comparison, so concurrent guesses cannot exceed the limit. */
export async function consumeSignInCode(
  { pool, clock }: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  const options = { field: 'code' };
  const attemptCount = await incrementAttemptCount(pool, email, clock.now());
  if (attemptCount === null) {
    throw new ApiError('sign_in_code_expired', 'code: has expired or was used', options);
  }
  if (attemptCount > LIMITS.signInCodeAttempts) {
    const message = `code: allows ${LIMITS.signInCodeAttempts} attempts`;
    throw new ApiError('sign_in_attempts_exceeded', message, options);
  }
  if (!(await deleteCode(pool, email, hashCode(email, code)))) {
    throw new ApiError('sign_in_code_incorrect', 'code: is incorrect', options);
  }
}
