import * as Notifications from 'expo-notifications';

import { push } from './push';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getAllScheduledNotificationsAsync: async () => [{ identifier: 'pending' }],
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: async () => [{ request: { identifier: 'delivered' } }],
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const [foregroundHandler] = Notifications.setNotificationHandler.mock.calls[0];
const target = { type: 'checkIn', pactId: 'pact-1' };
const notification = { id: 'id-1', title: 'Title', body: 'Body', target };
const fireAt = new Date('2027-01-19T20:00:00Z');

function buildResponse(recipient) {
  return { notification: { request: { content: { data: { recipient, target } } } } };
}

function subscribeToTaps() {
  const listener = jest.fn();
  push.onReceive(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.calls[0];
  return { listener, emitResponse };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-19T08:00:00Z') });
  return push.register('user-1');
});

test.each([
  ['granted', { status: 'granted', granted: true, canAskAgain: true }],
  ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['denied', { status: 'denied', granted: false, canAskAgain: false }],
])('reports %s for %j', async (expectedStatus, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  expect(await push.getPermission()).toBe(expectedStatus);
});

test('reports a declined prompt as denied', async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  expect(await push.requestPermission()).toBe('denied');
});

test('creates the Android channels on registration', () => {
  expect(Notifications.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['reminders', { name: 'Check-in reminders' }],
    ['activity', { name: 'Friends and pacts' }],
  ]);
});

test('shows a notification while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test('schedules a reminder for its instant', async () => {
  await push.schedule({ ...notification, fireAt });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'id-1',
    content: {
      title: 'Title',
      body: 'Body',
      sound: true,
      interruptionLevel: 'active',
      data: { recipient: 'user-1', target },
    },
    trigger: { type: 'date', date: fireAt, channelId: 'reminders' },
  });
});

test('lets a time-sensitive reminder through a Focus', async () => {
  await push.schedule({ ...notification, fireAt, isTimeSensitive: true });
  const [{ content }] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(content.interruptionLevel).toBe('timeSensitive');
});

test('skips a reminder whose instant has passed', async () => {
  jest.setSystemTime(fireAt);
  await push.schedule({ ...notification, fireAt });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('presents a notification without a delay', async () => {
  await push.present(notification);
  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.calls[0];
  expect(trigger).toEqual({ channelId: 'activity' });
});

test('lists pending and delivered notifications', async () => {
  expect(await push.listIds()).toEqual(['pending', 'delivered']);
});

test('cancels a notification whether it is pending or delivered', async () => {
  await push.cancel('id-1');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('id-1');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('id-1');
});

test('reports the target of a tap', () => {
  const { listener, emitResponse } = subscribeToTaps();
  emitResponse(buildResponse('user-1'));
  expect(listener).toHaveBeenCalledWith(target);
});

test('ignores a tap on another account’s notification', () => {
  const { listener, emitResponse } = subscribeToTaps();
  emitResponse(buildResponse('user-2'));
  expect(listener).not.toHaveBeenCalled();
});

test('consumes the tap that started the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse('user-1'));
  expect(subscribeToTaps().listener).toHaveBeenCalledWith(target);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});
