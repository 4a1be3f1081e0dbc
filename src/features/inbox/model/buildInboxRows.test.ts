import { buildInboxItem } from '@test/inboxBuilders';

import { buildInboxRows } from './buildInboxRows';

test('puts one heading before the items of each local date', () => {
  const items = ['2027-01-19T09:00', '2027-01-19T00:00', '2027-01-18T23:59'].map((time, index) =>
    buildInboxItem({ id: `item-${index}`, createdAt: new Date(time).toISOString() }),
  );
  expect(buildInboxRows(items).map(({ key }) => key)).toEqual([
    '2027-01-19',
    'item-0',
    'item-1',
    '2027-01-18',
    'item-2',
  ]);
});
