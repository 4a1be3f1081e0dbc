import fc from 'fast-check';

import { buildCheckIn, buildFeedItem } from '@test/builders';

import { buildFeedRows } from './buildFeedRows';

function buildItem(id: string, checkedInAt: string) {
  return buildFeedItem({
    checkIn: buildCheckIn({ id, date: checkedInAt.slice(0, 10), checkedInAt }),
  });
}

const late = buildItem('late', '2027-01-19T07:05:00Z');
const early = buildItem('early', '2027-01-19T06:10:00Z');
const older = buildItem('older', '2027-01-18T06:30:00Z');
const source = { items: [late, early, older], unsentItems: [], hasNextPage: false, isWall: false };

const getKeys = (overrides = {}) =>
  buildFeedRows({ ...source, ...overrides }).map(({ key }) => key);
const getFirstKeys = (overrides = {}) =>
  buildFeedRows({ ...source, ...overrides }).flatMap((row) =>
    row.kind === 'entry' && row.isFirst ? row.key : [],
  );

test('lists the newest check-in first under each date', () => {
  expect(getKeys()).toEqual(['2027-01-19', 'late', 'early', '2027-01-18', 'older']);
});

test('lists a wall in order of arrival', () => {
  expect(getKeys({ isWall: true })).toEqual(['2027-01-19', 'early', 'late', '2027-01-18', 'older']);
});

test('marks the earliest check-in of each date on a wall', () => {
  expect(getFirstKeys({ isWall: true })).toEqual(['early', 'older']);
});

test('marks nobody as first on a date that continues on the next page', () => {
  expect(getFirstKeys({ isWall: true, items: [late, early], hasNextPage: true })).toEqual([]);
});

test('omits an older date of a wall until all of it has loaded', () => {
  expect(getKeys({ isWall: true, hasNextPage: true })).toEqual(['2027-01-19', 'early', 'late']);
});

test('prefers the sent copy of a check-in that is still queued', () => {
  const rows = buildFeedRows({ ...source, items: [late], unsentItems: [late] });
  expect(rows.slice(1)).toMatchObject([{ key: 'late', isUnsent: false }]);
});

test('gives the same rows for any order and repetition of the items', () => {
  fc.assert(
    fc.property(
      fc.array(fc.constantFrom(late, early, older)),
      fc.boolean(),
      (extraItems, isWall) => {
        expect(getKeys({ items: [...extraItems, ...source.items], isWall })).toEqual(
          getKeys({ isWall }),
        );
      },
    ),
    { seed: 1 },
  );
});
