import { LIMITS } from '@/shared/api/limits.gen';

const SEPARATORS = /[\s\u2010-\u2015-]/g;
const BARE_CODE = new RegExp(`^[A-Z0-9]{${LIMITS.inviteCodeLength}}$`);
const CODE_IN_TEXT = new RegExp(
  `(?:/JOIN/|\\bCODE:?\\s+)([A-Z0-9]{${LIMITS.inviteCodeLength}})\\b`,
  'g',
);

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
