import { expect, test } from 'vitest';
import { INVITE_CODE_ALPHABET, normalizeInviteCode } from '../../src/domain/invite-codes.js';

test.each([
  'abc234',
  ' ABC 234 ',
  'abc-234',
  'abc–234',
  'ＡＢＣ２３４',
  'pawpact://join/ABC234',
  'https://pawpact.example/join/ABC234/?source=story',
  'Join my pact: https://pawpact.example/join/ABC234. See you there!',
])('%j is the code ABC234', (input) => {
  expect(normalizeInviteCode(input)).toBe('ABC234');
});

test('the alphabet omits look-alike characters', () => {
  expect(INVITE_CODE_ALPHABET).not.toMatch(/[01ILO]/);
});
