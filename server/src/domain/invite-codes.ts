/** Omits 0, 1, I, L and O, which look alike. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

/** Extracts the code from typed text or a pasted invite link. Case, spaces and hyphens are ignored. */
export function normalizeInviteCode(input: string): string {
  const text = input.normalize('NFKC');
  const code = /\/(?:join|invite)\/([a-z\d-]+)/i.exec(text)?.[1] ?? text;
  return code.replaceAll(/[\s\p{Dash}]/gu, '').toUpperCase();
}
