import { randomInt } from 'node:crypto';

/** Omits 0, 1, I, L and O, which look alike. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Pact codes and personal codes differ in `length`, so that they cannot collide. */
export function generateInviteCode(length: number): string {
  return Array.from({ length }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
}

/** Extracts the code from typed text or a pasted invite link. Case, spaces and hyphens are ignored. */
export function normalizeInviteCode(input: string): string {
  const text = input.normalize('NFKC');
  const code = /\/(?:join|invite)\/([a-z\d-]+)/i.exec(text)?.[1] ?? text;
  return code.replaceAll(/[\s\p{Dash}]/gu, '').toUpperCase();
}
