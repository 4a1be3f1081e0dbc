import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { clearSession } from '@/features/session/model/sessionStore';
import { apiMock } from '@test/apiMock';
import { buildHome, buildPact, TODAY } from '@test/builders';
import { createFakeClock } from '@test/fakeAdapters';
import { createFakePush } from '@test/fakePush';
import { renderApp } from '@test/renderApp';

const PROMPT_TITLE = 'Want a reminder?';
const IN_APP_REMINDER = 'Read 20 pages is waiting, Seal it';

async function renderHome(push, time = '08:00', pact = buildPact()) {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [pact] }));
  const clock = createFakeClock(`${TODAY}T${time}:00Z`);
  const app = await renderApp('/', { adapters: { push, clock } });
  await screen.findAllByLabelText(/Read 20 pages/);
  return app;
}

const listDates = (push) =>
  push
    .listNotifications()
    .filter(({ target }) => target.type === 'checkIn')
    .map(({ fireAt }) => fireAt.getUTCDate());

describe('with notifications allowed', () => {
  let push;
  let app;

  beforeEach(async () => {
    push = createFakePush();
    app = await renderHome(push);
    await waitFor(() => expect(listDates(push)).toEqual([19, 20, 21]));
  });

  test('a check-in queued at 08:00 cancels today’s reminder and keeps tomorrow’s', async () => {
    await app.setOnline(false);
    fireEvent.press(screen.getByLabelText('Check in: Read 20 pages'));
    fireEvent.press(await screen.findByLabelText('Check in'));
    await waitFor(() => expect(listDates(push)).toEqual([20, 21]));
  });

  test('Tuesday’s reminder tapped on Wednesday at 00:10 opens Wednesday’s sheet', async () => {
    const [tuesdayReminder] = push.listNotifications();
    await app.setNow('2027-01-20T00:10:00Z');
    await act(async () => push.tapNotification(tuesdayReminder));
    expect(await screen.findByText('Seal your Wednesday')).toBeOnTheScreen();
  });

  test('an unchanged plan causes no call to the system', async () => {
    push.listIds.mockClear();
    await app.setNow(`${TODAY}T09:00:00Z`);
    expect(push.listIds).not.toHaveBeenCalled();
  });

  test('a due reminder is not repeated in the app', async () => {
    await app.setNow(`${TODAY}T20:30:00Z`);
    expect(screen.queryByLabelText(IN_APP_REMINDER)).toBeNull();
  });

  test('sign-out clears the reminders', async () => {
    await act(() => clearSession(app.adapters.secureStorage));
    await waitFor(() => expect(listDates(push)).toEqual([]));
  });
});

test('a tap that starts the app opens the check-in sheet', async () => {
  const push = createFakePush();
  push.tapNotification({ target: { type: 'checkIn', pactId: 'pact-1' } });
  await renderHome(push);
  expect(await screen.findByText('Seal your Tuesday')).toBeOnTheScreen();
});

test('a tap on an inbox notification opens its subject and marks it read', async () => {
  apiMock.onPost('/inbox/item-1/read').reply(200, { unreadCount: 0 });
  const push = createFakePush();
  push.tapNotification({ target: { type: 'route', href: '/enter-code', inboxItemId: 'item-1' } });
  const app = await renderApp('/', { adapters: { push } });
  await waitFor(() => expect(app.getPathname()).toBe('/enter-code'));
  expect(apiMock.history.post).toMatchObject([{ url: '/inbox/item-1/read' }]);
});

test('with notifications denied, a due reminder shows in the app only', async () => {
  const push = createFakePush('denied');
  await renderHome(push, '20:30');
  expect(await screen.findByLabelText(IN_APP_REMINDER)).toBeOnTheScreen();
  expect(push.schedule).not.toHaveBeenCalled();
});

describe('the permission sheet', () => {
  test('waits for a round', async () => {
    const pact = buildPact({ state: 'recruiting', round: null });
    await renderHome(createFakePush('undetermined'), '08:00', pact);
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('leads to the system prompt, and then to reminders', async () => {
    const push = createFakePush('undetermined');
    await renderHome(push);
    fireEvent.press(await screen.findByLabelText('Turn on reminders'));
    await waitFor(() => expect(listDates(push)).toEqual([19, 20, 21]));
  });

  test('does not return after “Not now”', async () => {
    const app = await renderHome(createFakePush('undetermined'));
    fireEvent.press(await screen.findByLabelText('Not now'));
    app.unmount();
    await renderHome(createFakePush('undetermined'));
    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });
});

test('a ready review gets no in-app reminder beside its own banner', async () => {
  const app = await renderHome(createFakePush('denied'), '20:30');
  await screen.findByLabelText(IN_APP_REMINDER);
  await app.setNow('2027-01-24T19:15:00Z');
  expect(screen.queryByLabelText(/review is ready is waiting/)).toBeNull();
});
