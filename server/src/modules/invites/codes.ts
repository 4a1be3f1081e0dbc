import { randomInt } from 'node:crypto';
import { INVITE_CODE_ALPHABET } from '../../domain/invite-codes.js';

/** Pact codes and personal codes differ in `length`, so that they cannot collide. */
export function generateInviteCode(length: number): string {
  return Array.from({ length }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
}
