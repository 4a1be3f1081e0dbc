import { getKeptPercent } from './getKeptPercent';

test.each([
  [0, 0, 0],
  [2, 3, 67],
  [299, 300, 99],
  [300, 300, 100],
])('%d of %d is %d percent', (keptCount, dueCount, expected) => {
  expect(getKeptPercent({ keptCount, dueCount })).toBe(expected);
});
