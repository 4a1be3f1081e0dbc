import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { checkInQueueStore, enqueueCheckIn } from '@/features/check-ins/model/checkInQueue';
import * as petHero from '@/features/home/ui/PetHero';
import { moodStore } from '@/features/mood/model/moodStore';
import { apiMock } from '@test/apiMock';
import { buildCheckIn, buildHome, buildPact, buildUser, NOW, TODAY } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { buildMoodEntries, storeMoods } from '@test/storedMoods';
import { QUERY_CACHE_KEY, readStoredQueryCache, storeQueryCache } from '@test/storedQueryCache';

const RECOVERY_TITLE = 'We tripped over something';

async function storeDamagedText(damageText: (text: string) => string) {
  await storeQueryCache([['home'], buildHome()]);
  await AsyncStorage.setItem(QUERY_CACHE_KEY, damageText(await readStoredQueryCache()));
}

const DAMAGED_CACHES = {
  'invalid JSON': () => storeDamagedText((text) => text.slice(0, 100)),
  'a value that is no object': () => storeDamagedText(() => '42'),
  'queries that are no list': () =>
    storeDamagedText((text) =>
      JSON.stringify({ ...JSON.parse(text), clientState: { queries: 1 } }),
    ),
  'a Home of the wrong shape': () => storeQueryCache([['home'], { pacts: 'none' }]),
  'a pact of the wrong shape': () => storeQueryCache([['home'], { ...buildHome(), pacts: [{}] }]),
};

const findHome = () => screen.findByRole('heading', { name: 'Today' });

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [buildPact()] }));
});

describe.each(Object.entries(DAMAGED_CACHES))('a saved cache with %s', (_name, storeCache) => {
  beforeEach(storeCache);

  test('does not stop the start', async () => {
    await renderApp();
    expect(await findHome()).toBeOnTheScreen();
  });

  test('leaves the queue intact', async () => {
    const request = { id: 'id', roundId: 'round-1', date: TODAY, seal: '🔥', checkedInAt: NOW };
    apiMock.onPost('/checkins').reply(503, { code: 'database_unavailable' });
    await checkInQueueStore.loadUser('user-1');
    await enqueueCheckIn({ request, pactId: 'pact-1', pactTitle: 'Read 20 pages' });
    await renderApp();
    await findHome();
    await act(() => checkInQueueStore.loadUser('user-1'));
    expect(checkInQueueStore.getValue()).toMatchObject([{ request, refusalCode: null }]);
  });

  test('leaves the moods intact', async () => {
    await storeMoods({ mood: 5 });
    await renderApp();
    await findHome();
    await act(() => moodStore.loadUser('user-1'));
    expect(moodStore.getValue()).toEqual(buildMoodEntries({ mood: 5 }));
  });
});

test('a closed screen’s damaged cache does not block the queue', async () => {
  await storeQueryCache([['pact-list'], { pacts: 'none' }]);
  apiMock.onPost('/checkins').reply(201, buildCheckIn());
  await renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Check in: Read 20 pages' }));
  fireEvent.press(await screen.findByLabelText('Check in'));
  await screen.findByText('Sealed!');
  await waitFor(() => expect(checkInQueueStore.getValue()).toEqual([]));
});

test('shows the recovery screen for a render error that the cache did not cause', async () => {
  const petHeroSpy = jest.spyOn(petHero, 'PetHero').mockImplementation(() => {
    throw new Error('PetHero failed to render.');
  });
  await storeQueryCache([['home'], buildHome()], [['me'], buildUser()]);
  await renderApp();
  expect(await screen.findByText(RECOVERY_TITLE)).toBeOnTheScreen();
  petHeroSpy.mockRestore();
});

test('recovers from a screen’s damaged cache on "Try again"', async () => {
  await storeQueryCache([['pact', 'pact-1', 'detail'], { pact: {} }]);
  await renderApp();
  await findHome();
  await act(async () => router.push('/pact/pact-1'));
  await screen.findByText(RECOVERY_TITLE);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(await findHome()).toBeOnTheScreen();
});
