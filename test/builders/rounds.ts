import type { Schemas } from '@/shared/api/types';

import type { Builder } from './Builder';
import { TODAY } from './dates';
import { buildPerson } from './users';

type PactRound = NonNullable<Schemas['Pact']['round']>;

export const buildDay: Builder<'Day'> = ({ date = TODAY, ...overrides } = {}) => ({
  date,
  status: 'pending',
  opensAt: `${date}T00:00:00.000Z`,
  closesAt: `${date}T23:59:59.999Z`,
  targetAt: null,
  timeZone: 'UTC',
  opensLabel: '00:00',
  closesLabel: '23:59',
  offReason: null,
  holidayName: null,
  checkIn: null,
  ...overrides,
});

export const buildRound: Builder<'Round'> = (overrides) => ({
  id: 'round-1',
  index: 1,
  state: 'active',
  startDate: TODAY,
  endDate: '2027-01-21',
  endsAt: '2027-01-21T23:59:59.999Z',
  settlesAt: '2027-01-21T23:59:59.999Z',
  ...overrides,
});

/** A round as it appears in `Pact.round`, with the viewer's days. */
export function buildPactRound(overrides: Partial<PactRound> = {}): PactRound {
  const days = [TODAY, '2027-01-20', '2027-01-21'].map((date) => buildDay({ date }));
  return { ...buildRound(), days, weeks: [], hasHealthCheckIns: false, ...overrides };
}

export const buildGridRow: Builder<'GridRow'> = (overrides) => ({
  person: buildPerson(),
  participantId: 'participant-1',
  hasLeft: false,
  days: buildPactRound().days,
  statuses: (overrides?.days ?? buildPactRound().days).map(({ status }) => status),
  weightPctChanges: [],
  weeks: [],
  keptCount: 0,
  missCount: 0,
  ...overrides,
});
