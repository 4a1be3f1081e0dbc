import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildSession, buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';

import { SEND_INTERVAL_MS } from './model/useUsageStats';

const getSwitch = () => screen.getByLabelText('Share usage stats');
const getBatches = () => getRequestBodies('post', '/usage-stats');
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const openRoute = (href: Href) => act(async () => router.push(href));

async function renderMe(usageStats: boolean) {
  apiMock.onPost('/usage-stats').reply(204);
  apiMock.onPatch('/me').reply(({ data }) => [200, buildUser(JSON.parse(data))]);
  await renderApp('/me', { session: buildSession({ user: buildUser({ usageStats }) }) });
  await screen.findByText('mina@example.com');
  await advanceTime(0);
}

async function setSwitch(isEnabled: boolean) {
  fireEvent(getSwitch(), 'valueChange', isEnabled);
  await advanceTime(0);
}

test('sends one batch of counts by route pattern', async () => {
  await renderMe(true);
  await openRoute('/pact/pact-1');
  await openRoute('/pact/pact-2');
  await advanceTime(SEND_INTERVAL_MS);
  expect(getBatches()).toEqual([{ screenViews: [{ screen: '/pact/[pactId]', count: 2 }] }]);
});

test('sends the batch when the app goes to the background', async () => {
  await renderMe(true);
  await openRoute('/me/reports');
  await act(async () => focusManager.setFocused(false));
  expect(getBatches()).toHaveLength(1);
});

test('sends a failed batch again', async () => {
  await renderMe(true);
  apiMock.onPost('/usage-stats').reply(500, { code: 'internal_error' });
  await openRoute('/me/reports');
  await advanceTime(2 * SEND_INTERVAL_MS);
  const expectedBatch = { screenViews: [{ screen: '/me/reports', count: 1 }] };
  expect(getBatches()).toEqual([expectedBatch, expectedBatch]);
});

test('counts no view made while the switch is off', async () => {
  await renderMe(false);
  await openRoute('/me/reports');
  await act(async () => router.back());
  await setSwitch(true);
  await advanceTime(SEND_INTERVAL_MS);
  expect(getBatches()).toEqual([]);
});

test('discards the unsent counts when switched off', async () => {
  await renderMe(true);
  await openRoute('/me/reports');
  await act(async () => router.back());
  await setSwitch(false);
  await setSwitch(true);
  await advanceTime(SEND_INTERVAL_MS);
  expect(getBatches()).toEqual([]);
});

test('moves the switch before the server answers', async () => {
  await renderMe(false);
  apiMock.onPatch('/me').reply(() => new Promise(() => {}));
  await setSwitch(true);
  expect(getSwitch()).toBeChecked();
});

test('moves the switch back when the save fails', async () => {
  await renderMe(false);
  apiMock.onPatch('/me').reply(500, { code: 'internal_error' });
  await setSwitch(true);
  await screen.findByText(/^Something went wrong/);
  expect(getSwitch()).not.toBeChecked();
});
