import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildUser } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { emitSocketConnect } from '@test/socketMock';

const runTimers = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** The device is in UTC. Every fetch finds the account in Seoul, as if another device reported it. */
async function renderInOtherZone() {
  apiMock.onGet('/me').reply(200, buildUser({ timeZone: 'Asia/Seoul' }));
  await renderApp();
  await runTimers();
}

beforeEach(() => {
  apiMock.onPatch('/me').reply(200, buildUser());
});

test('does not report the zone that the account has', async () => {
  await renderApp();
  await runTimers();
  expect(getRequestBodies('patch', '/me')).toEqual([]);
});

test('reports another zone once per foreground', async () => {
  await renderInOtherZone();
  await emitSocketConnect();
  await runTimers();
  expect(getRequestBodies('patch', '/me')).toEqual([{ timeZone: 'UTC' }]);
});

test('reports again on the next foreground', async () => {
  await renderInOtherZone();
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await runTimers();
  expect(getRequestBodies('patch', '/me')).toHaveLength(2);
});

test('retries a failed report after a reconnection', async () => {
  apiMock.onPatch('/me').networkError();
  await renderInOtherZone();
  apiMock.onPatch('/me').reply(200, buildUser());
  apiMock.resetHistory();
  await emitSocketConnect();
  await runTimers();
  expect(getRequestBodies('patch', '/me')).toEqual([{ timeZone: 'UTC' }]);
});
