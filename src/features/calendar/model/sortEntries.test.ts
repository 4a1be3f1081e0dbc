import { buildCheckIn } from '@test/builders';
import { buildCalendarEntry } from '@test/calendarBuilders';

import { sortEntries } from './sortEntries';

test('puts kept and missed pacts before the others', () => {
  const entries = ['off', 'rest', 'pending', 'missed', 'kept'].map((status) =>
    buildCalendarEntry({ status }),
  );
  const statuses = sortEntries(entries).map(({ status }) => status);
  expect(statuses).toEqual(['kept', 'missed', 'pending', 'rest', 'off']);
});

test('orders kept pacts by check-in time', () => {
  const [morningEntry, eveningEntry] = ['2027-01-19T07:00:00Z', '2027-01-19T20:00:00Z'].map(
    (checkedInAt) => buildCalendarEntry({ status: 'kept', checkIn: buildCheckIn({ checkedInAt }) }),
  );
  expect(sortEntries([eveningEntry, morningEntry])).toEqual([morningEntry, eveningEntry]);
});
