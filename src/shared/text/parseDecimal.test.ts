import { parseDecimal } from './parseDecimal';

test.each([
  ['78.5', 78.5],
  ['78,5', 78.5],
  [' 80 ', 80],
  ['80.', 80],
  [',5', 0.5],
])('parses "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each(['', '.', 'abc', '-5', '1e3', '7,8,5', '1,000.5'])('refuses "%s"', (text) => {
  expect(parseDecimal(text)).toBeNull();
});
