import AsyncStorage from '@react-native-async-storage/async-storage';

import { checkInQueueStore, enqueueCheckIn } from '@/features/check-ins/model/checkInQueue';
import { announcedUntilStore } from '@/features/local-notifications/model/announceInboxItems';
import { useSessionStore } from '@/features/session/model/sessionStore';
import { queryClient } from '@/shared/api/queryClient';
import { apiMock, getRequestBodies } from '@test/apiMock';
import {
  buildCheckIn,
  buildFriend,
  buildHome,
  buildPact,
  buildPactSummary,
  buildSession,
  NOW,
} from '@test/builders';
import { createFakeAdapters, createFakeSecureStorage } from '@test/fakeAdapters';
import { createFakePush } from '@test/fakePush';
import { buildSecureStorageEntries } from '@test/storedSession';
import { resetStores } from '@test/zustandMock';

import { runBackgroundTask } from './runBackgroundTask';

const JOIN_REQUEST_ITEM = {
  type: 'join_requested',
  id: 'item-1',
  pact: buildPactSummary(),
  person: buildFriend(),
  createdAt: NOW,
  isRead: false,
};

let adapters;

function mockInbox(items) {
  apiMock.onGet('/inbox').reply(200, { items, nextCursor: null, unreadCount: items.length });
}

beforeEach(() => {
  queryClient.clear();
  const secureStorage = createFakeSecureStorage(buildSecureStorageEntries(buildSession()));
  adapters = createFakeAdapters({ secureStorage });
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()] }));
  mockInbox([JOIN_REQUEST_ITEM]);
});

test('sends the stored queue with the stored session', async () => {
  apiMock.onPost('/checkins').reply(200, buildCheckIn());
  await checkInQueueStore.loadUser('user-1');
  await enqueueCheckIn({ pactId: 'pact-1', pactTitle: 'Read', request: { id: 'check-in-1' } });
  resetStores();
  await runBackgroundTask(adapters);
  expect(getRequestBodies('post', '/checkins')).toEqual([{ id: 'check-in-1' }]);
  expect(apiMock.history.post[0].headers.Authorization).toBe('Bearer session-token');
});

test('announces a new item with the route of its subject', async () => {
  await runBackgroundTask(adapters);
  expect(adapters.push.present.mock.calls).toMatchObject([
    [{ title: expect.stringContaining('Theo'), target: { href: '/pact/pact-1/requests' } }],
  ]);
});

test('announces an item once across process restarts', async () => {
  await runBackgroundTask(adapters);
  resetStores();
  await runBackgroundTask(adapters);
  expect(adapters.push.present).toHaveBeenCalledTimes(1);
});

test('announces no item that is read', async () => {
  mockInbox([{ ...JOIN_REQUEST_ITEM, isRead: true }]);
  await runBackgroundTask(adapters);
  expect(adapters.push.present).not.toHaveBeenCalled();
});

test('announces no item from before the user left the app', async () => {
  await announcedUntilStore.loadUser('user-1');
  await announcedUntilStore.updateValue(() => Date.parse(NOW) + 1000);
  await runBackgroundTask(adapters);
  expect(adapters.push.present).not.toHaveBeenCalled();
});

test('schedules the reminders of a round that started while the app was closed', async () => {
  await runBackgroundTask(adapters);
  const reminderDates = adapters.push.schedule.mock.calls.map(([{ fireAt }]) =>
    fireAt.getUTCDate(),
  );
  expect(reminderDates).toEqual([19, 20, 21, 24]);
});

test('saves the fetched pacts for the next launch', async () => {
  await runBackgroundTask(adapters);
  expect(await AsyncStorage.getItem('pawpact.user-1.query-cache')).toContain('Read 20 pages');
});

test('fetches only Home when notifications are denied', async () => {
  await runBackgroundTask({ ...adapters, push: createFakePush('denied') });
  expect(apiMock.history.get).toMatchObject([{ url: '/home' }]);
});

test('updates the widget with the fetched pacts', async () => {
  await runBackgroundTask(adapters);
  expect(adapters.widget.setTimeline.mock.lastCall[0][0].todayStatus).toBe('due');
});

test('clears the widget when the session has ended', async () => {
  apiMock.onGet('/home').reply(401, { code: 'unauthorized', message: 'Expired.' });
  await expect(runBackgroundTask(adapters)).rejects.toThrow('Expired.');
  expect(adapters.widget.clear).toHaveBeenCalledTimes(1);
});

test('makes no request when signed out', async () => {
  await runBackgroundTask(createFakeAdapters());
  expect(apiMock.history).toHaveLength(0);
});

test('leaves a restored session as it is', async () => {
  await runBackgroundTask(adapters);
  const { session } = useSessionStore.getState();
  await runBackgroundTask(adapters);
  expect(useSessionStore.getState().session).toBe(session);
});

test('clears the notifications when the session has ended', async () => {
  await runBackgroundTask(adapters);
  apiMock.onGet('/inbox').reply(401, { code: 'unauthorized', message: 'Expired.' });
  await expect(runBackgroundTask(adapters)).rejects.toThrow('Expired.');
  expect(await adapters.push.listIds()).toEqual([]);
});
