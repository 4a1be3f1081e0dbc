import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { LIMITS } from '@/shared/api/limits.gen';
import { DESTINATION_ART } from '@/shared/art/postcards/destinationArt';
import { apiMock } from '@test/apiMock';
import { buildFriend, buildPetSummary } from '@test/builders';
import { buildAlbum, buildPostcard } from '@test/petBuilders';
import { renderApp } from '@test/renderApp';

import { getPostcardMessage } from './model/getPostcardMessage';

function renderWithAlbum(url, unseenPostcards = []) {
  apiMock.onGet('/me/pet/postcards').reply(200, buildAlbum({ unseenPostcards }));
  apiMock.onPost(/\/seen$/).reply(200, buildPetSummary());
  return renderApp(url);
}

test('every destination has a message of its own for each index', () => {
  const messages = Object.keys(DESTINATION_ART).flatMap((destination) =>
    Array.from({ length: LIMITS.postcardMessageCount }, (_, messageIndex) =>
      getPostcardMessage(buildPostcard({ destination, messageIndex }), 'Mina'),
    ),
  );
  expect(new Set(messages).size).toBe(messages.length);
});

test('a friendship postcard names the friend', () => {
  const postcard = buildPostcard({
    destination: 'friendship',
    friend: buildFriend({ displayName: 'Ava' }),
  });
  expect(getPostcardMessage(postcard, 'Mina')).toContain('Ava');
});

test('the arrival marks only the shown postcard as seen', async () => {
  await renderWithAlbum('/pet/postcard', [buildPostcard(), buildPostcard({ id: 'postcard-2' })]);
  await waitFor(() =>
    expect(apiMock.history.post.map(({ url }) => url)).toEqual([
      '/me/pet/postcards/postcard-1/seen',
    ]),
  );
});

test('the arrival goes on to the next unseen postcard', async () => {
  await renderWithAlbum('/pet/postcard', [
    buildPostcard(),
    buildPostcard({ id: 'postcard-2', destination: 'aurora' }),
  ]);
  fireEvent.press(await screen.findByRole('button', { name: 'Next postcard' }));
  expect(await screen.findByText('Northern Lights')).toBeOnTheScreen();
});

test('the arrival says so when no postcard waits', async () => {
  await renderWithAlbum('/pet/postcard');
  expect(await screen.findByText('No new postcards')).toBeOnTheScreen();
});

test('the album hints at a destination still to find', async () => {
  await renderWithAlbum('/pet/album');
  expect(await screen.findByText('Somewhere that blinks')).toBeOnTheScreen();
});

test('the album lists found destinations first', async () => {
  const [foundEntry, lockedEntry] = buildAlbum().entries;
  apiMock.onGet('/me/pet/postcards').reply(200, buildAlbum({ entries: [lockedEntry, foundEntry] }));
  await renderApp('/pet/album');
  const [firstTitle] = await screen.findAllByText(/^(Sandy Cove|Somewhere that blinks)$/);
  expect(firstTitle).toHaveTextContent('Sandy Cove');
});

test('the album opens a destination’s postcards', async () => {
  await renderWithAlbum('/pet/album');
  fireEvent.press(await screen.findByRole('button', { name: 'Sandy Cove, 1 of 3 postcards' }));
  expect(await screen.findByText(/^I dug a hole/)).toBeOnTheScreen();
});

test('a link to an unvisited destination reveals nothing', async () => {
  await renderWithAlbum('/pet/album/lighthouse');
  expect(await screen.findByText('Mochi hasn’t been here yet.')).toBeOnTheScreen();
});
