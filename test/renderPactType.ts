import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { Habit, Pact, PactDetail } from '@/shared/api/types';

import { apiMock, getRequestBodies } from './apiMock';
import { buildCheckIn, buildHome, buildPact, buildPactDetail, buildTerms } from './builders';
import type { FakeAdapters } from './fakeAdapters';
import { renderApp } from './renderApp';

export function buildHabitPact(habit: Habit, overrides: Partial<Pact> = {}): Pact {
  return buildPact({ terms: buildTerms({ habit }), ...overrides });
}

/** Renders Home and opens the check-in sheet of `pact`. */
export async function renderCheckInSheet(pact: Pact, adapters: Partial<FakeAdapters> = {}) {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [pact] }));
  apiMock.onPost('/checkins').reply(200, buildCheckIn());
  const app = await renderApp('/', { adapters });
  await pressControl(new RegExp(`: ${pact.terms.title}$`));
  return app;
}

export async function renderPactDetail(
  overrides: Partial<PactDetail>,
  adapters: Partial<FakeAdapters> = {},
) {
  const detail = buildPactDetail(overrides);
  apiMock.onGet(`/pacts/${detail.pact.id}`).reply(200, detail);
  return renderApp(`/pact/${detail.pact.id}`, { adapters });
}

/** Runs the promises and immediates that an event has started. */
const flushUpdates = () => act(() => jest.advanceTimersByTimeAsync(0));

export async function pressControl(label: string | RegExp): Promise<void> {
  fireEvent.press(await screen.findByLabelText(label));
  await flushUpdates();
}

export async function fillField(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushUpdates();
}

export async function waitForSentCheckIn(): Promise<unknown> {
  await waitFor(() => expect(getRequestBodies('post', '/checkins')).toHaveLength(1));
  return getRequestBodies('post', '/checkins')[0];
}
