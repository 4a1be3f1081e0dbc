import { getRoundLengths } from './getRoundLengths';

test('offers the pact’s own length among the plan’s, as the default', () => {
  expect(getRoundLengths([3, 7, 14], 10)).toEqual({ lengths: [3, 7, 10, 14], defaultLength: 10 });
});

test('defaults to the plan’s longest length when the pact’s exceeds it', () => {
  expect(getRoundLengths([3, 7, 14], 30).defaultLength).toBe(14);
});

test('omits the pact’s length when it exceeds the plan', () => {
  expect(getRoundLengths([3, 7, 14], 30).lengths).toEqual([3, 7, 14]);
});
