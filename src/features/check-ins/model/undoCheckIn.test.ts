import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { homeQuery } from '@/features/pacts/model/pactQueries';
import { useSessionStore } from '@/features/session/model/sessionStore';
import { ApiError } from '@/shared/api/ApiError';
import { queryClient } from '@/shared/api/queryClient';
import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildCheckIn, NOW, TODAY } from '@test/builders';
import { mockCheckInServer, STREAK_BEFORE_TODAY } from '@test/fakeCheckInServer';
import { createFakePhotos } from '@test/fakePhotos';

import { checkInQueueStore, enqueueCheckIn } from './checkInQueue';
import { droppedPhotoStore } from './droppedPhotos';
import { applyQueuesToHome } from './queueOverlay';
import { sendQueuedCheckIns } from './sendQueuedCheckIns';
import { undoCheckIn } from './undoCheckIn';
import { undoQueueStore } from './undoQueue';

const USER_ID = 'user-1';
const PHOTO_KEY = { userId: USER_ID, photoId: 'photo-1' };
const photos = createFakePhotos();

const loadStores = () =>
  Promise.all(
    [checkInQueueStore, undoQueueStore, droppedPhotoStore].map((store) => store.loadUser(USER_ID)),
  );

async function startServer(checkIn) {
  apiMock.reset();
  await AsyncStorage.clear();
  await loadStores();
  useSessionStore.setState({ session: { token: 'token', userId: USER_ID, isOnboarded: true } });
  const server = mockCheckInServer(checkIn);
  queryClient.setQueryData(homeQuery.queryKey, server.getHome());
  return server;
}

function queueCheckIn(id, overrides = {}) {
  const request = { id, roundId: 'round-1', date: TODAY, seal: '🔥', checkedInAt: NOW };
  return enqueueCheckIn({
    pactId: 'pact-1',
    pactTitle: 'Read',
    request: { ...request, ...overrides },
  });
}

function queueUndo(id) {
  return undoCheckIn({ checkIn: buildCheckIn({ id }), undoneAt: NOW, pactTitle: 'Read' }, photos);
}

const attemptSend = () =>
  sendQueuedCheckIns(photos).catch((error) => expect(error).toBeInstanceOf(ApiError));

function getShownState() {
  const { pacts, streak } = applyQueuesToHome(
    queryClient.getQueryData(homeQuery.queryKey),
    USER_ID,
  );
  return { checkInId: pacts[0].round.days[0].checkIn?.id, streakCount: streak.count };
}

afterEach(() => queryClient.clear());

test('any sequence of taps and outages ends with the server and Home on the last tap', async () => {
  const steps = ['tap', 'tap', 'send', 'startSend', 'refetch', 'restart'];
  const stepArbitrary = fc.constantFrom(...steps, 'online', 'offline', 'losingResponses');
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { maxLength: 25, size: 'max' }), async (sequence) => {
      const { state, getHome } = await startServer(null);
      let expectedId;
      const getExpectedState = () => ({
        checkInId: expectedId,
        streakCount: STREAK_BEFORE_TODAY + (expectedId ? 1 : 0),
      });

      for (const [index, step] of sequence.entries()) {
        if (step === 'tap') {
          await (expectedId ? queueUndo(expectedId) : queueCheckIn(`check-in-${index}`));
          expectedId = expectedId ? undefined : `check-in-${index}`;
        } else if (step === 'send') await attemptSend();
        else if (step === 'startSend') void attemptSend();
        else if (step === 'refetch') queryClient.setQueryData(homeQuery.queryKey, getHome());
        else if (step === 'restart') await attemptSend().then(loadStores);
        else state.connection = step;
        expect(getShownState()).toEqual(getExpectedState());
      }

      await attemptSend();
      state.connection = 'online';
      await sendQueuedCheckIns(photos);
      expect({ serverId: state.checkIn?.id, ...getShownState() }).toEqual({
        serverId: expectedId,
        ...getExpectedState(),
      });
    }),
    { seed: 1 },
  );
});

test('sends the device time of the undo', async () => {
  await startServer(buildCheckIn());
  await queueUndo('check-in-1');
  await sendQueuedCheckIns(photos);
  expect(apiMock.history.delete).toMatchObject([{ params: { undoneAt: NOW } }]);
});

test('never sends a check-in that was undone in the queue', async () => {
  await startServer(null);
  await queueCheckIn('check-in-1');
  await queueUndo('check-in-1');
  await sendQueuedCheckIns(photos);
  expect(getRequestBodies('post', '/checkins')).toEqual([]);
});

test('deletes the file of a queued photo', async () => {
  await startServer(null);
  photos.saveFile(PHOTO_KEY, 'file:///cache/picked.jpg');
  await queueCheckIn('check-in-1', { photoId: PHOTO_KEY.photoId });
  await queueUndo('check-in-1');
  expect(photos.findFileUri(PHOTO_KEY)).toBeNull();
});

test('holds a redo back while its undo gets a 500', async () => {
  await startServer(buildCheckIn());
  apiMock.onDelete(/^\/checkins\//).reply(500, { code: 'internal_error', message: '' });
  await queueUndo('check-in-1');
  await queueCheckIn('redo');
  await attemptSend();
  expect(getRequestBodies('post', '/checkins')).toEqual([]);
});

describe('a redo after a refused undo', () => {
  beforeEach(async () => {
    await startServer(buildCheckIn({ status: 'challenged' }));
    await queueUndo('check-in-1');
    await queueCheckIn('redo');
    await sendQueuedCheckIns(photos);
  });

  test('leaves the day kept by the first check-in', () => {
    expect(getShownState().checkInId).toBe('check-in-1');
  });

  test('is not reported as refused', () => {
    expect(checkInQueueStore.getValue()).toEqual([]);
  });
});
