import { LIMITS } from '@/shared/api/limits.gen';

const SEPARATORS = /[\s\u2010-\u2015-]/g;
const CODE = `([A-Z0-9]{${LIMITS.inviteCodeLength}}|[A-Z0-9]{${LIMITS.referralCodeLength}})`;
const BARE_CODE = new RegExp(`^${CODE}$`);
const CODE_IN_TEXT = new RegExp(`(?:/JOIN/|/INVITE/|\\bCODE:?\\s+)${CODE}\\b`, 'g');

/** A personal code differs from a pact's code in its length. */
export function isReferralCode(code: string): boolean {
  return code.length === LIMITS.referralCodeLength;
}

/** Returns the code in a typed code, an invite link or a whole share message, or null. */
export function parseInviteCode(text: string): string | null {
  const upperCaseText = text.normalize('NFKC').toUpperCase();
  const compactText = upperCaseText.replace(SEPARATORS, '');
  if (BARE_CODE.test(compactText)) return compactText;

  // A link outranks a mention of "code", and the last match outranks one in the pact's title.
  const matches = [...upperCaseText.matchAll(CODE_IN_TEXT)];
  const linkMatches = matches.filter(([match]) => match.startsWith('/'));
  return (linkMatches.at(-1) ?? matches.at(-1))?.[1] ?? null;
}
