import { findAmountError, formatAmount, parseAmount } from './amounts';

test.each(['4.5', '4,50', '$4.50', '4,5 €'])('parses "%s" as 4.5', (text) => {
  expect(parseAmount(text)).toBe(4.5);
});

test.each(['4,500', 'a lot', '-3'])('refuses the format of "%s"', (text) => {
  expect(findAmountError(text)).toMatch('Type a number');
});

test.each(['0', '1000001'])('refuses the size of "%s"', (text) => {
  expect(findAmountError(text)).toBe('Type an amount above 0, up to 1,000,000.');
});

test.each([
  [4.5, 'USD', '$4.50'],
  [54, 'EUR', '€54'],
  [13_500, 'KRW', '₩13,500'],
  [0.1 * 30, null, '3'],
])('formats %d %s as %s', (amount, currencyCode, expected) => {
  expect(formatAmount(amount, currencyCode)).toBe(expected);
});
