import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openCheckInSheet } from '@/features/pacts/model/checkInSheetStore';
import { clearSession } from '@/features/session/model/sessionStore';
import { apiMock, getRequestBodies } from '@test/apiMock';
import { buildCheckIn, buildHome, buildPact, buildTerms } from '@test/builders';
import { createFakePhotos } from '@test/fakePhotos';
import { renderApp } from '@test/renderApp';

import { checkInQueueStore } from './model/checkInQueue';

const PHOTO_URL = /^\/photos\//;
const DROPPED_NOTICE = /counts, but its photo couldn’t be sent/;

const getSentCheckIns = () => getRequestBodies('post', '/checkins');

async function openSheet(photos = createFakePhotos(), pact = buildPact()) {
  apiMock.onGet('/home').reply(200, buildHome({ pacts: [pact] }));
  apiMock
    .onPost('/checkins')
    .reply(({ data }) => [200, buildCheckIn({ photoId: JSON.parse(data).photoId ?? null })]);
  const app = await renderApp('/', { adapters: { photos } });
  await act(async () => openCheckInSheet(pact.id));
  await screen.findByText('Seal your Tuesday');
  return app;
}

async function pickPhoto(source = 'Library') {
  fireEvent.press(screen.getByLabelText('Add a photo'));
  await act(async () => fireEvent.press(screen.getByLabelText(source)));
}

async function checkInWithPhoto(photos) {
  const app = await openSheet(photos);
  await pickPhoto();
  fireEvent.press(screen.getByLabelText('Check in'));
  await screen.findByText('Sealed!');
  return app;
}

test('a weight pact offers no photo', async () => {
  await openSheet(undefined, buildPact({ terms: buildTerms({ habit: { type: 'weight' } }) }));
  expect(screen.queryByLabelText('Add a photo')).toBeNull();
});

test('a denied camera leads to Settings', async () => {
  const { adapters } = await openSheet(createFakePhotos('denied'));
  await pickPhoto('Camera');
  fireEvent.press(screen.getByLabelText('Settings'));
  expect(adapters.openAppSettings).toHaveBeenCalled();
});

test('an unreadable photo gets a message', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { adapters } = await openSheet();
  adapters.photos.pickPhoto.mockRejectedValue(new Error('Decoding failed.'));
  await pickPhoto();
  expect(screen.getByText(/couldn’t open that photo/)).toBeOnTheScreen();
});

test('a removed photo is not sent', async () => {
  await openSheet();
  await pickPhoto();
  fireEvent.press(screen.getByLabelText('Remove photo'));
  fireEvent.press(screen.getByLabelText('Check in'));
  await waitFor(() => expect(getSentCheckIns()).toHaveLength(1));
  expect(getSentCheckIns()[0]).not.toHaveProperty('photoId');
});

test('uploads the photo before the check-in that names it', async () => {
  apiMock.onPut(PHOTO_URL).reply(204);
  await checkInWithPhoto();
  await waitFor(() => expect(getSentCheckIns()).toHaveLength(1));
  const writeUrls = apiMock.history.filter(({ method }) => method !== 'get').map(({ url }) => url);
  expect(writeUrls).toEqual([`/photos/${getSentCheckIns()[0].photoId}`, '/checkins']);
});

test('deletes the file once the check-in is sent', async () => {
  apiMock.onPut(PHOTO_URL).reply(204);
  const { adapters } = await checkInWithPhoto();
  await waitFor(() => expect(checkInQueueStore.getValue()).toEqual([]));
  await waitFor(() => expect(adapters.photos.files.size).toBe(0));
});

test('keeps the photo queued after a network failure', async () => {
  apiMock.onPut(PHOTO_URL).networkError();
  const { adapters } = await checkInWithPhoto();
  await waitFor(() => expect(apiMock.history.put).not.toEqual([]));
  expect([adapters.photos.files.size, getSentCheckIns().length]).toEqual([1, 0]);
});

test.each([
  ['the API', 422, { code: 'photo_invalid', message: '' }],
  ['a proxy', 413, '<html></html>'],
])('a photo that %s refuses does not cost the check-in', async (_name, status, body) => {
  apiMock.onPut(PHOTO_URL).reply(status, body);
  await checkInWithPhoto();
  expect(await screen.findByText(DROPPED_NOTICE)).toBeOnTheScreen();
});

test('a photo that the server no longer has does not cost the check-in', async () => {
  apiMock.onPut(PHOTO_URL).reply(204);
  apiMock.onPost('/checkins').replyOnce(422, { code: 'photo_not_uploaded', message: '' });
  await checkInWithPhoto();
  expect(await screen.findByText(DROPPED_NOTICE)).toBeOnTheScreen();
});

test('a lost file does not cost the check-in', async () => {
  await checkInWithPhoto({ ...createFakePhotos(), findFileUri: () => null });
  expect(await screen.findByText(DROPPED_NOTICE)).toBeOnTheScreen();
});

test('sign-out clears the image cache', async () => {
  const { adapters } = await renderApp();
  await act(() => clearSession(adapters.secureStorage));
  expect(adapters.photos.clearImageCache).toHaveBeenCalledTimes(1);
});
