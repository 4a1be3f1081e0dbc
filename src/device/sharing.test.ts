import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharing } from './sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'base64-image' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn((parentUri, name) => ({ uri: `${parentUri}/${name}`, create: jest.fn() })),
  File: jest.fn((directory, name) => ({ uri: `${directory.uri}/${name}`, write: jest.fn() })),
}));

test('hands text to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  await sharing.shareText('Join my pact');
  expect(share).toHaveBeenCalledWith({ message: 'Join my pact' });
});

test('writes the captured view to the file', async () => {
  await sharing.shareViewImage({}, 'recap.png');
  const file = File.mock.results[0].value;
  expect(file.write).toHaveBeenCalledWith('base64-image', { encoding: 'base64' });
});

test('shares a PNG from the directory that is cleaned up', async () => {
  await sharing.shareViewImage({}, 'recap.png');
  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cache/transfers/recap.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});
