import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import * as memberProgress from '@/features/pacts/ui/MemberProgress';
import * as reminderPlanner from '@/features/reminders/model/planReminders';
import * as serializer from '@/shared/api/serializeQueryCache';
import * as roamingPet from '@/shared/art/scene/RoamingPet';
import { apiMock } from '@test/apiMock';
import {
  buildCheckIn,
  buildFeedItem,
  buildFriend,
  buildHome,
  buildPact,
  buildPactDetail,
  buildPactRound,
  buildPerson,
  buildTerms,
  TODAY,
} from '@test/builders';
import { createFakeClock, createFakeNetwork } from '@test/fakeAdapters';
import { renderApp } from '@test/renderApp';
import { emitSocketEvent } from '@test/socketMock';
import { readStoredQueryCache, storeQueryCache } from '@test/storedQueryCache';

const friends = Array.from({ length: 29 }, (_, index) => buildFriend({ id: `friend-${index}` }));
const members = [buildPerson(), ...friends].map((person) => ({ ...person, lastKeptDate: null }));
const otherPact = buildPact({
  id: 'pact-2',
  terms: buildTerms({ title: 'Evening walks' }),
  round: buildPactRound({ id: 'round-2' }),
});
const home = buildHome({ pacts: [buildPact({ members, memberCount: 30 }), otherPact] });

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const listRequestedUrls = () => apiMock.history.get.map(({ url }) => url);

/** The clock starts just after a minute, so that no test reaches the next one. */
async function renderIdleHome() {
  apiMock.onGet('/home').reply(200, home);
  jest.useFakeTimers();
  const app = await renderApp('/', { adapters: { clock: createFakeClock(`${TODAY}T12:00:01Z`) } });
  await screen.findByRole('heading', { name: 'Today' });
  await advanceTime(2000);
  apiMock.resetHistory();
  return app;
}

async function emitCheckIns(people) {
  for (const person of people) {
    await emitSocketEvent('checkin:new', buildFeedItem({ person }));
    await advanceTime(1500);
  }
}

test('draws from the cache before any request', async () => {
  await storeQueryCache([['home'], home]);
  await renderApp('/', { adapters: { network: createFakeNetwork(false) } });
  expect(screen.getByRole('button', { name: 'Check in: Evening walks' })).toBeOnTheScreen();
  expect(apiMock.history.get).toEqual([]);
});

test('shows a check-in before its request is sent', async () => {
  let wasShownAtRequest;
  apiMock.onPost('/checkins').reply(() => {
    wasShownAtRequest = screen.queryByText('1 of 2 kept') !== null;
    return [200, buildCheckIn()];
  });
  await renderIdleHome();
  fireEvent.press(screen.getByRole('button', { name: 'Check in: Read 20 pages' }));
  fireEvent.press(await screen.findByLabelText('Check in'));
  await advanceTime(1000);
  expect(wasShownAtRequest).toBe(true);
});

describe('29 friends’ check-ins within a minute', () => {
  test('all show on the card', async () => {
    await renderIdleHome();
    await emitCheckIns(friends);
    expect(screen.getByText('29 of 30 checked in')).toBeOnTheScreen();
  });

  test('send no request', async () => {
    await renderIdleHome();
    await emitCheckIns(friends);
    expect(listRequestedUrls()).toEqual([]);
  });

  test('render only the card of their pact', async () => {
    const renderSpy = jest.spyOn(memberProgress, 'MemberProgress');
    await renderIdleHome();
    renderSpy.mockClear();
    await emitCheckIns(friends);
    expect(renderSpy.mock.calls.map(([{ pact }]) => pact.id)).toEqual(friends.map(() => 'pact-1'));
  });

  test('render the pet only when its expression changes', async () => {
    const renderSpy = jest.spyOn(roamingPet, 'RoamingPet');
    await renderIdleHome();
    renderSpy.mockClear();
    await emitCheckIns(friends);
    expect(renderSpy).toHaveBeenCalledTimes(1);
  });

  test('do not plan the reminders again', async () => {
    const planSpy = jest.spyOn(reminderPlanner, 'planReminders');
    await renderIdleHome();
    planSpy.mockClear();
    await emitCheckIns(friends);
    expect(planSpy).not.toHaveBeenCalled();
  });

  test('do not update the widget', async () => {
    const { widget } = (await renderIdleHome()).adapters;
    jest.mocked(widget.setTimeline).mockClear();
    await emitCheckIns(friends);
    expect(widget.setTimeline).not.toHaveBeenCalled();
  });

  test('do not serialize the cache', async () => {
    const serializeSpy = jest.spyOn(serializer, 'serializeQueryCache');
    await renderIdleHome();
    expect(serializeSpy).toHaveBeenCalled();
    serializeSpy.mockClear();
    await emitCheckIns(friends);
    expect(serializeSpy).not.toHaveBeenCalled();
  });

  test('are saved when the app leaves the foreground', async () => {
    await renderIdleHome();
    await emitCheckIns(friends);
    await act(async () => focusManager.setFocused(false));
    expect(await readStoredQueryCache()).toContain(`"lastKeptDate":"${TODAY}"`);
  });
});

test('a burst of pact:update refetches each mounted query once, and no closed one', async () => {
  apiMock.onGet('/pacts/pact-1').reply(200, buildPactDetail());
  await renderIdleHome();
  await act(async () => router.push('/pact/pact-1'));
  await advanceTime(1000);
  await act(async () => router.back());
  apiMock.resetHistory();
  for (const { id } of [...home.pacts, ...home.pacts]) {
    await emitSocketEvent('pact:update', { pactId: id });
  }
  await advanceTime(2000);
  expect(listRequestedUrls().sort()).toEqual(['/calendar', '/home', '/me']);
});
