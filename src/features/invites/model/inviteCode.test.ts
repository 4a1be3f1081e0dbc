import fc from 'fast-check';

import { t } from '@/shared/i18n/i18n';

import { parseInviteCode } from './inviteCode';

test.each([
  'K7M2QX',
  'k7m2qx',
  ' k7m 2qx\n',
  'K7M-2QX',
  'K7M–2QX',
  'Ｋ７Ｍ２ＱＸ',
  'https://example.com/join/K7M2QX',
  'https://example.com/join/k7m2qx/?source=chat',
  'pawpact://join/K7M2QX',
  'My code: k7m2qx, see you there',
  'https://example.com/join/K7M2QX and the code should work',
])('finds the code in %j', (text) => {
  expect(parseInviteCode(text)).toBe('K7M2QX');
});

test.each(['', 'K7M2Q', 'K7M2QXX', 'K7M2Q!', 'https://example.com/join/K7M2QXX'])(
  'finds no code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBeNull();
  },
);

test('finds the code of a share message, whatever the title', () => {
  const codes = fc.stringMatching(/^[A-Z2-9]{6}$/);
  const titles = fc.oneof(fc.string(), fc.constantFrom('/join/ABCDEF', 'Code review'));
  fc.assert(
    fc.property(codes, titles, (code, title) => {
      const url = `https://example.com/join/${code}`;
      expect(parseInviteCode(t('invite.shareMessage', { title, url, code }))).toBe(code);
    }),
    { seed: 1 },
  );
});

test.each(['t9h3-e6wb', 'https://example.com/invite/T9H3E6WB', 'pawpact://invite/t9h3e6wb'])(
  'finds the personal code in %j',
  (text) => {
    expect(parseInviteCode(text)).toBe('T9H3E6WB');
  },
);
