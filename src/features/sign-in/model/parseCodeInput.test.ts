import fc from 'fast-check';

import { parseCodeInput } from './parseCodeInput';

test.each(['123456', '123 456', '123-456', ' 123456\n', '１２３４５６', 'Your code: 123456'])(
  'reads %j as the code',
  (text) => {
    expect(parseCodeInput('', text)).toBe('123456');
  },
);

test('finds the code in a pasted sentence with other numbers', () => {
  expect(parseCodeInput('', 'Your 6-digit code, good for 10 minutes: 123456')).toBe('123456');
});

test('appends a typed digit', () => {
  expect(parseCodeInput('12', '123')).toBe('123');
});

test('removes a deleted digit', () => {
  expect(parseCodeInput('123', '12')).toBe('12');
});

test('ignores a seventh digit', () => {
  expect(parseCodeInput('123456', '1234567')).toBe('123456');
});

test('replaces any typed digits with a whole pasted code', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^\d{0,6}$/), fc.stringMatching(/^\d{6}$/), (typed, pasted) => {
      expect(parseCodeInput(typed, typed + pasted)).toBe(pasted);
    }),
    { seed: 1 },
  );
});
