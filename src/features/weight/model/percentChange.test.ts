import fc from 'fast-check';

import { formatPercentChange, getPercentChange } from './percentChange';
import { parseWeight } from './weights';

const weight = fc.integer({ min: 560, max: 3500 }).map((tenths) => tenths / 10);

const assertProperty = (...args) => fc.assert(fc.property(...args), { seed: 1 });

test.each([
  ['78', 'kg', '−2.5%'],
  ['78,5', 'kg', '−1.9%'],
  ['172', 'lb', '−2.5%'],
  ['80.04', 'kg', '+0.1%'],
  ['79.96', 'kg', '−0.1%'],
  ['80', 'kg', '0.0%'],
])('from 80 kg, %s %s is %s', (text, unit, expected) => {
  const percent = getPercentChange(80, parseWeight(text, unit).weightKg);
  expect(formatPercentChange(percent)).toBe(expected);
});

test('a loss that rounds to zero is not negative zero', () => {
  expect(getPercentChange(80, 79.99)).toBe(0);
});

test('the percentage is within 0.05 of the exact change', () => {
  assertProperty(weight, weight, (baseline, current) => {
    const error = getPercentChange(baseline, current) - (current / baseline - 1) * 100;
    expect(Math.abs(error)).toBeLessThan(0.0501);
  });
});

test('the percentage has at most one decimal', () => {
  assertProperty(weight, weight, (baseline, current) => {
    expect(String(getPercentChange(baseline, current))).toMatch(/^-?\d+(\.\d)?$/);
  });
});

test('the percentage does not depend on the unit', () => {
  assertProperty(weight, weight, (baseline, current) => {
    const [baselineKg, currentKg] = [baseline, current].map(
      (pounds) => parseWeight(String(pounds), 'lb').weightKg,
    );
    expect(getPercentChange(baselineKg, currentKg)).toBe(getPercentChange(baseline, current));
  });
});
