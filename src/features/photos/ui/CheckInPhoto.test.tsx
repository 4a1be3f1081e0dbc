import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { useSessionStore } from '@/features/session/model/sessionStore';
import { AdaptersContext } from '@/shared/adapters/AdaptersContext';
import { createFakeAdapters } from '@test/fakeAdapters';

import { CheckInPhoto } from './CheckInPhoto';

const LABEL = 'Theo’s photo';

async function renderPhoto(adapters = createFakeAdapters()) {
  useSessionStore.setState({ session: { token: 'token-1', userId: 'user-1', isOnboarded: true } });
  render(
    <AdaptersContext value={adapters}>
      <CheckInPhoto photoId="photo-1" label={LABEL} />
    </AdaptersContext>,
  );
  await screen.findByLabelText(LABEL);
}

const getImage = () => screen.UNSAFE_getByType(Image);

test('requests the photo with the session token', async () => {
  await renderPhoto();
  expect(getImage().props.source).toEqual({
    uri: 'https://api.example.com/photos/photo-1',
    headers: { Authorization: 'Bearer token-1' },
  });
});

test('shows a queued photo from its file', async () => {
  const adapters = createFakeAdapters();
  adapters.photos.saveFile({ userId: 'user-1', photoId: 'photo-1' }, 'file:///cache/picked.jpg');
  await renderPhoto(adapters);
  expect(getImage().props.source).toEqual({ uri: 'file:///documents/user-1/photo-1.jpg' });
});

test('loads again on a tap after a failure', async () => {
  await renderPhoto();
  fireEvent(getImage(), 'error');
  fireEvent.press(screen.getByLabelText(/didn’t load/));
  expect(screen.getByLabelText(LABEL)).toBeOnTheScreen();
});

test('opens full screen', async () => {
  await renderPhoto();
  fireEvent.press(screen.getByLabelText(LABEL));
  expect(await screen.findByLabelText('Close')).toBeOnTheScreen();
});

test('the viewer loads again after a failure', async () => {
  await renderPhoto();
  fireEvent.press(screen.getByLabelText(LABEL));
  fireEvent(screen.UNSAFE_getAllByType(Image).at(-1), 'error');
  fireEvent.press(screen.getByLabelText('Try again'));
  expect(screen.UNSAFE_getAllByType(Image)).toHaveLength(2);
});
