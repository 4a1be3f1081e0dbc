import { buildCalendarEntry } from '@test/calendarBuilders';

import { sortEntries } from './sortEntries';

test('puts kept and missed pacts before the others', () => {
  const entries = ['off', 'rest', 'pending', 'missed', 'kept'].map((status) =>
    buildCalendarEntry({ status }),
  );
  const statuses = sortEntries(entries).map(({ status }) => status);
  expect(statuses).toEqual(['kept', 'missed', 'pending', 'rest', 'off']);
});
