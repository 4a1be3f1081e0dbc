import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TODAY } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { readStoredMoods, storeMoods } from '@test/storedMoods';

async function pressButton(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

test('stores a past day’s mood and tags with the clock’s time', async () => {
  await renderApp('/calendar?date=2027-01-15');
  await pressButton('Add mood');
  await pressButton('Low');
  await pressButton('Stress');
  await waitFor(async () =>
    expect(await readStoredMoods()).toEqual({
      '2027-01-15': {
        date: '2027-01-15',
        mood: 2,
        tags: ['stress'],
        updatedAt: expect.stringContaining(`${TODAY}T12:00`),
      },
    }),
  );
});

describe('with a stored mood', () => {
  beforeEach(async () => {
    await storeMoods({ mood: 3, tags: ['work'] });
    await renderApp('/calendar');
    await pressButton('Edit mood: Okay, Work');
  });

  test('a new mood keeps the tags', async () => {
    await pressButton('Great');
    await pressButton('Done');
    expect(await screen.findByLabelText('Edit mood: Great, Work')).toBeOnTheScreen();
  });

  test('a second tap removes a tag', async () => {
    await pressButton('Work');
    await pressButton('Done');
    expect(await screen.findByLabelText('Edit mood: Okay')).toBeOnTheScreen();
  });

  test('clearing removes the entry', async () => {
    await pressButton('Clear mood');
    await waitFor(async () => expect(await readStoredMoods()).toEqual({}));
  });

  test('a failed write is reported', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation();
    const greatButton = await screen.findByLabelText('Great');
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full.'));
    fireEvent.press(greatButton);
    expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
    warnSpy.mockRestore();
  });
});

test('offers no mood for a future day', async () => {
  await renderApp('/calendar?date=2027-01-20');
  await screen.findByText('Wednesday 20');
  expect(screen.queryByLabelText('Add mood')).toBeNull();
});

test('shows a mood in a month that is not loaded, offline', async () => {
  await storeMoods({ date: '2026-12-08', mood: 5 });
  const app = await renderApp('/calendar');
  await app.setOnline(false);
  await pressButton('Previous month');
  expect(await screen.findByLabelText('Tuesday 8 December, mood Great')).toBeOnTheScreen();
});
