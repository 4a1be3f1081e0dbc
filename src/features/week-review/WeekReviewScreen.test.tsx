import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { apiMock } from '@test/apiMock';
import { buildCheckIn, buildCheer, buildPactSummary } from '@test/builders';
import { buildCalendarDay, buildCalendarEntry } from '@test/calendarBuilders';
import { createCalendarReply } from '@test/calendarMock';
import { createFakeClock } from '@test/fakeAdapters';
import { renderApp } from '@test/renderApp';
import { storeMoods } from '@test/storedMoods';

const BANNER_LABEL = 'Your week in review is ready, Open';

/** The default day is Tuesday 19 January. */
function renderWeek({ path = '/week/2027-01-18', now = '2027-01-24T19:00:00Z', entry } = {}) {
  const day = buildCalendarDay({ entries: [buildCalendarEntry(entry)] });
  apiMock.onGet('/calendar').reply(createCalendarReply([day]));
  return renderApp(path, { adapters: { clock: createFakeClock(now) } });
}

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

test('shows the days kept', async () => {
  await renderWeek();
  expect(await screen.findByText('1 day kept · 1 check-in')).toBeOnTheScreen();
});

test('shows the week’s moods', async () => {
  await storeMoods({ mood: 4 });
  await renderWeek();
  expect(await screen.findByText('Mostly good days')).toBeOnTheScreen();
});

test.each(['Mochi', 'Theo', '“Nice one!”'])('shows %s among the companions', async (text) => {
  await renderWeek({ entry: { cheers: [buildCheer()] } });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('says when a running week’s review arrives', async () => {
  await renderWeek({ now: '2027-01-24T18:59:00Z' });
  const message = 'Your review arrives on Sunday 24 January at 19:00.';
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('pages back to an empty week', async () => {
  await renderWeek();
  await pressButton('Previous week');
  expect(await screen.findByText('Nothing to look back on')).toBeOnTheScreen();
});

test('leads from an empty week to its days on the calendar', async () => {
  await renderWeek({ path: '/week/2027-01-04' });
  await pressButton('Open the calendar');
  expect(await screen.findByText('Monday 4')).toBeOnTheScreen();
});

test('does not page beyond the latest week', async () => {
  await renderWeek();
  expect(await screen.findByLabelText('Next week')).toBeDisabled();
});

describe('the banner on Home', () => {
  test('goes once the review has been opened', async () => {
    const app = await renderWeek({ path: '/' });
    await pressButton(BANNER_LABEL);
    await screen.findByText('Companions');
    await pressButton('Back');
    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull();
  });

  test('goes when the next week has nothing to review', async () => {
    const app = await renderWeek({ path: '/' });
    await screen.findByLabelText(BANNER_LABEL);
    await app.setNow('2027-01-31T19:00:00Z');
    await waitFor(() => expect(screen.queryByLabelText(BANNER_LABEL)).toBeNull());
  });
});

describe('the shared card', () => {
  let app;
  const getCard = () => within(screen.getByTestId('share-card'));

  beforeEach(async () => {
    await storeMoods({ mood: 4 });
    const pact = buildPactSummary({ title: 'Lose 5 kg', habit: { type: 'weight' } });
    app = await renderWeek({ entry: { pact, checkIn: buildCheckIn({ seal: '⚖️' }) } });
    await pressButton('Share my week');
    await screen.findByTestId('share-card');
  });

  test('omits moods', () => {
    expect(getCard().getByLabelText('Tuesday 19 January, kept')).toBeOnTheScreen();
  });

  test('omits the title and the seal of a weight pact', () => {
    expect(getCard().queryByText(/Lose 5 kg|⚖️/)).toBeNull();
  });

  test('shows moods when they are turned on', () => {
    fireEvent(screen.getByLabelText('Show my moods'), 'valueChange', true);
    expect(getCard().getByLabelText('Tuesday 19 January, kept, mood Good')).toBeOnTheScreen();
  });

  test('shows private titles when they are turned on', () => {
    fireEvent(screen.getByLabelText('Show private pact names'), 'valueChange', true);
    expect(getCard().getByText('Lose 5 kg')).toBeOnTheScreen();
  });

  test('goes to the share sheet as an image', async () => {
    await pressButton('Share image');
    await waitFor(() =>
      expect(app.adapters.sharing.shareViewImage).toHaveBeenCalledWith(
        expect.anything(),
        'pawpact-week-2027-01-18.png',
      ),
    );
  });
});
