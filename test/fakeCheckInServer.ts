import type { CheckIn, Day, Pact, Terms } from '@/shared/api/types';

import { apiMock } from './apiMock';
import {
  buildCheckIn,
  buildDay,
  buildFeedItem,
  buildGridRow,
  buildHome,
  buildPact,
  buildPactDetail,
  buildPactRound,
  buildPerson,
  buildTerms,
  TODAY,
} from './builders';

export const STREAK_BEFORE_TODAY = 5;

/** 'losingResponses' applies each request and then fails it, as a timeout can. */
type Connection = 'online' | 'offline' | 'losingResponses';

type Reply = [status: number, body?: object];

/** Answers as the server does for the viewer's check-in of today in pact-1. */
export function mockCheckInServer(checkIn: CheckIn | null = null, terms: Terms = buildTerms()) {
  const state = { checkIn, connection: 'online' as Connection };
  const undoneIds = new Set<string>();

  function getDays(): Day[] {
    return [buildDay({ status: state.checkIn ? 'kept' : 'pending', checkIn: state.checkIn })];
  }

  function getPact(): Pact {
    const members = [{ ...buildPerson(), lastKeptDate: state.checkIn && TODAY }];
    return buildPact({ terms, members, round: buildPactRound({ days: getDays() }) });
  }

  function getHome() {
    const streak = state.checkIn
      ? { count: STREAK_BEFORE_TODAY + 1, lastKeptDate: TODAY }
      : { count: STREAK_BEFORE_TODAY, lastKeptDate: '2027-01-18' };
    return buildHome({ pacts: [getPact()], streak });
  }

  function createCheckIn({ id, seal }: CheckIn): Reply {
    if (state.checkIn?.id === id) return [200, state.checkIn];
    if (undoneIds.has(id)) return [409, { code: 'check_in_undone', message: '' }];
    if (state.checkIn) return [409, { code: 'already_checked_in', message: '' }];
    state.checkIn = buildCheckIn({ id, seal });
    return [200, state.checkIn];
  }

  function deleteCheckIn(id: string): Reply {
    if (state.checkIn?.id === id) {
      if (state.checkIn.status !== 'valid') return [409, { code: 'undo_challenged', message: '' }];
      state.checkIn = null;
    }
    undoneIds.add(id);
    return [204];
  }

  function createReply(handleRequest: () => Reply): Reply {
    const outage: Reply = [503, { code: 'database_unavailable', message: '' }];
    if (state.connection === 'offline') return outage;
    const reply = handleRequest();
    return state.connection === 'online' ? reply : outage;
  }

  apiMock
    .onPost('/checkins')
    .reply(({ data }) => createReply(() => createCheckIn(JSON.parse(data))));
  apiMock
    .onDelete(/^\/checkins\//)
    .reply(({ url = '' }) => createReply(() => deleteCheckIn(url.replace('/checkins/', ''))));
  apiMock.onGet('/home').reply(() => [200, getHome()]);
  apiMock
    .onGet('/pacts/pact-1')
    .reply(() => [
      200,
      buildPactDetail({ pact: getPact(), grid: [buildGridRow({ days: getDays() })] }),
    ]);
  apiMock.onGet(/\/feed$/).reply(() => {
    const items = state.checkIn ? [buildFeedItem({ checkIn: state.checkIn })] : [];
    return [200, { items, nextCursor: null }];
  });

  return { state, getHome };
}
