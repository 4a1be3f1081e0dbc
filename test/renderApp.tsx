import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, getMockContext, renderRouter, waitFor } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AdaptersContext } from '@/shared/adapters/AdaptersContext';
import { queryClient } from '@/shared/api/queryClient';
import type { Schemas } from '@/shared/api/types';

import { mockDefaultResponses } from './apiMock';
import { buildSession, buildUser } from './builders';
import { createFakeAdapters, createFakeSecureStorage, type FakeAdapters } from './fakeAdapters';
import { buildSecureStorageEntries } from './storedSession';

type Options = {
  /** Defaults to `buildSession()`. `null` starts signed out. */
  session?: Schemas['Session'] | null;
  adapters?: Partial<FakeAdapters>;
};

// Loading the routes on import keeps their transformation out of the first test's timeout.
const routeContext = getMockContext('./app');
routeContext.keys().forEach((routePath) => routeContext(routePath));

// Clearing makes the last app's persister write once more, so it precedes the reset of AsyncStorage.
afterEach(() => queryClient.clear());

beforeEach(() => {
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
});

/**
 * Renders the real routes at `url`, on Jest's fake timers, and resolves after the splash screen.
 * Register handlers on `apiMock` first.
 */
export async function renderApp(url = '/', options: Options = {}) {
  const { session = buildSession() } = options;
  jest.useFakeTimers();
  mockDefaultResponses(session?.user ?? buildUser());
  const adapters = createFakeAdapters({
    secureStorage: createFakeSecureStorage(session ? buildSecureStorageEntries(session) : []),
    ...options.adapters,
  });
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AdaptersContext value={adapters}>{children}</AdaptersContext>
  );

  const view = renderRouter('./app', { initialUrl: url, wrapper });
  await waitFor(() => expect(view.toJSON()).not.toBeNull());

  return {
    adapters,
    getPathname: view.getPathname,
    unmount: view.unmount,
    setNow: (instant: string) => act(async () => adapters.clock.setNow(instant)),
    setOnline: (isOnline: boolean) => act(async () => adapters.network.setOnline(isOnline)),
  };
}
