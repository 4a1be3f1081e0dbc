import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/shared/api/queryClient';
import { apiMock, createDeferredReply } from '@test/apiMock';
import { buildHome, buildPact } from '@test/builders';

import { homeQuery, pactListQuery } from './pactQueries';
import { useCancelJoinRequest } from './useCancelJoinRequest';

const pacts = [buildPact({ membership: 'requested', isOwner: false, round: null })];
const home = buildHome({ pacts });

beforeEach(() => {
  jest.useFakeTimers();
  queryClient.clear();
  queryClient.setQueryData(homeQuery.queryKey, home);
  queryClient.setQueryData(pactListQuery.queryKey, pacts);
});

function getCachedData() {
  return [homeQuery, pactListQuery].map(({ queryKey }) => queryClient.getQueryData(queryKey));
}

/** Returns the function that fails the request. */
async function startCancellation() {
  const reply = createDeferredReply();
  apiMock.onDelete('/pacts/pact-1/join').reply(reply.handleRequest);
  const { result } = renderHook(() => useCancelJoinRequest('pact-1'), {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  act(() => result.current.mutate());
  await waitFor(() => expect(apiMock.history.delete).toHaveLength(1));
  return async () => {
    await reply.respond(500, { code: 'internal_error' });
    await waitFor(() => expect(result.current.isError).toBe(true));
  };
}

test('restores the cached pact when the request fails', async () => {
  const failRequest = await startCancellation();
  await failRequest();
  expect(getCachedData()).toEqual([home, pacts]);
});

test('restores nothing into a cache that a sign-out has emptied', async () => {
  const failRequest = await startCancellation();
  queryClient.clear();
  await failRequest();
  expect(getCachedData()).toEqual([undefined, undefined]);
});
