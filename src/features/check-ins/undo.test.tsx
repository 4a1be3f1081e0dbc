import { screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import {
  buildCheckIn,
  buildDay,
  buildHome,
  buildPact,
  buildPactRound,
  buildTerms,
} from '@test/builders';
import { mockCheckInServer } from '@test/fakeCheckInServer';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/renderPactType';
import { emitSocketEvent } from '@test/socketMock';

import { undoQueueStore } from './model/undoQueue';

const SEAL_BUTTON = 'Your seal for Read 20 pages';

async function renderKeptDay({ url = '/', checkIn = buildCheckIn(), terms = buildTerms() } = {}) {
  const { state } = mockCheckInServer(checkIn, terms);
  return { ...(await renderApp(url)), serverState: state };
}

async function openConfirmation() {
  const app = await renderKeptDay();
  await pressControl(SEAL_BUTTON);
  await pressControl('Undo check-in');
  return app;
}

async function undoOffline() {
  const app = await openConfirmation();
  await app.setOnline(false);
  await pressControl('Take it back');
  return app;
}

test('the confirmation names the deadline of a new check-in', async () => {
  await openConfirmation();
  expect(screen.getByText('You can check in again until 23:59.')).toBeOnTheScreen();
});

test('the confirmation offers no new check-in on a date that friends gave off', async () => {
  const days = [buildDay({ status: 'kept', offReason: 'excused', checkIn: buildCheckIn() })];
  const pacts = [buildPact({ round: buildPactRound({ days }) })];
  apiMock.onGet('/home').reply(200, buildHome({ pacts }));
  await renderApp();
  await pressControl(SEAL_BUTTON);
  await pressControl('Undo check-in');
  expect(screen.getByText(/gave you today off, so it won’t be a miss/)).toBeOnTheScreen();
});

test('declining leaves the day kept', async () => {
  await openConfirmation();
  await pressControl('Keep it');
  expect(screen.getByText('1 of 1 kept')).toBeOnTheScreen();
});

test('an offline undo reopens the day at once', async () => {
  await undoOffline();
  expect(screen.getByLabelText('Check in: Read 20 pages')).toBeOnTheScreen();
});

test('an offline undo is sent after a restart', async () => {
  const app = await undoOffline();
  app.unmount();
  undoQueueStore.unloadUser();
  await renderApp();
  await waitFor(() => expect(app.serverState.checkIn).toBeNull());
});

test('the confirmation withdraws the offer when the window closes', async () => {
  const app = await openConfirmation();
  await app.setNow('2027-01-20T00:00:01Z');
  expect(await screen.findByText(/can’t be taken back any more/)).toBeOnTheScreen();
});

test('the kept sheet explains why a challenged check-in stays', async () => {
  await renderKeptDay({ checkIn: buildCheckIn({ status: 'challenged' }) });
  await pressControl(SEAL_BUTTON);
  expect(screen.getByText(/voting on this one, so it stays/)).toBeOnTheScreen();
});

test('the kept sheet explains why an upheld check-in stays', async () => {
  await renderKeptDay({ checkIn: { ...buildCheckIn(), wasChallenged: true } });
  await pressControl(SEAL_BUTTON);
  expect(screen.getByText(/let this one stand/)).toBeOnTheScreen();
});

test('the pet answers a slip', async () => {
  await renderKeptDay({ terms: buildTerms({ habit: { type: 'quit' } }) });
  await pressControl(SEAL_BUTTON);
  await pressControl('I slipped');
  await pressControl('Yes, I slipped');
  expect(await screen.findByText(/Thank you for telling me, Mina/)).toBeOnTheScreen();
});

test('an undo from another device reopens the day', async () => {
  const { serverState } = await renderKeptDay();
  await screen.findByText('1 of 1 kept');
  serverState.checkIn = null;
  await emitSocketEvent('checkin:undone', buildCheckIn());
  expect(await screen.findByText('0 of 1 kept')).toBeOnTheScreen();
});

describe('a refused undo', () => {
  const REASON = /is still there\. .* up for a vote/;

  beforeEach(async () => {
    const app = await undoOffline();
    app.serverState.checkIn = buildCheckIn({ status: 'challenged' });
    await app.setOnline(true);
    await screen.findByText(REASON);
  });

  test('restores the check-in', () => {
    expect(screen.getByText('1 of 1 kept')).toBeOnTheScreen();
  });

  test('has a notice that can be dismissed', async () => {
    await pressControl('Dismiss');
    await waitFor(() => expect(screen.queryByText(REASON)).toBeNull());
  });
});

describe('Pact Detail', () => {
  test('offers the undo in the action bar', async () => {
    await renderKeptDay({ url: '/pact/pact-1' });
    await pressControl('Kept at 12:00 · Undo');
    expect(await screen.findByText('Undo this check-in?')).toBeOnTheScreen();
  });

  test('removes the feed entry of an offline undo', async () => {
    const app = await renderKeptDay({ url: '/pact/pact-1' });
    await pressControl('Undo check-in');
    await app.setOnline(false);
    await pressControl('Take it back');
    expect(screen.queryByText('🔥', { includeHiddenElements: true })).toBeNull();
  });
});
