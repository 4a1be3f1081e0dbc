import { act } from '@testing-library/react-native';
import MockAdapter from 'axios-mock-adapter';

import { httpClient } from '@/shared/api/httpClient';
import type { User } from '@/shared/api/types';

import { buildHome } from './builders';
import { createCalendarReply } from './calendarMock';

type Response = [status: number, body?: unknown];

const defaultsMock = new MockAdapter(httpClient);

/** The test's own handlers. A request that matches none of them gets a default response. */
export const apiMock = new MockAdapter(httpClient, { onNoMatch: 'passthrough' });

/** Answers as the server does for a user without pacts. */
export function mockDefaultResponses(user: User): void {
  defaultsMock.onGet('/me').reply(200, user);
  defaultsMock.onGet('/home').reply(200, buildHome());
  defaultsMock.onGet('/calendar').reply(createCalendarReply([]));
  defaultsMock.onGet('/me/treats').reply(200, { items: [], nextCursor: null });
  defaultsMock.onGet('/pacts').reply(200, { pacts: [] });
  defaultsMock.onGet(/\/feed$/).reply(200, { items: [], nextCursor: null });
  defaultsMock
    .onAny()
    .reply(({ method, url }) => [
      404,
      { code: 'not_found', message: `No mock handles ${method} ${url}.` },
    ]);
}

/** Returns the parsed JSON bodies that the app sent to `url`, oldest first. */
export function getRequestBodies(method: 'post' | 'put' | 'patch', url: string): unknown[] {
  const requests = apiMock.history[method].filter((request) => request.url === url);
  return requests.map((request) => request.data && JSON.parse(request.data));
}

/** A handler whose requests stay pending until the test calls `respond`. */
export function createDeferredReply() {
  let resolveResponse: (response: Response) => void;
  const pendingResponse = new Promise<Response>((resolve) => (resolveResponse = resolve));
  return {
    handleRequest: () => pendingResponse,
    respond: (...response: Response) => act(async () => resolveResponse(response)),
  };
}

beforeEach(() => {
  apiMock.reset();
  defaultsMock.reset();
});
