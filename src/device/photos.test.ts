import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { photos } from './photos';

const mockFileUris = new Set();

jest.mock('expo-file-system', () => {
  function MockEntry(...parts) {
    const uri = parts.map((part) => part.uri ?? part).join('/');
    const listFileUris = () => [...mockFileUris].filter((fileUri) => fileUri.startsWith(uri));
    return {
      uri,
      exists: listFileUris().length > 0,
      create: () => {},
      copy: (destination) => mockFileUris.add(destination.uri),
      delete() {
        if (listFileUris().length === 0) throw new Error(`${uri} does not exist.`);
        listFileUris().forEach((fileUri) => mockFileUris.delete(fileUri));
      },
    };
  }
  return { Paths: { document: 'file:///documents' }, Directory: MockEntry, File: MockEntry };
});
jest.mock('expo-image', () => ({
  Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() },
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

const KEY = { userId: 'user-1', photoId: 'photo-1' };

function mockCameraPhoto(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/encoded.${format}` });
  const release = jest.fn();
  const renderAsync = async () => ({ width, height, saveAsync, release });
  const context = { resize: jest.fn(), renderAsync, release };
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/original.heic' }] });
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

beforeEach(() => mockFileUris.clear());

test('returns the answer to the camera prompt', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await photos.requestCameraPermission()).toBe('denied');
});

test('returns null when the picker is cancelled', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photos.pickPhoto('library')).toBeNull();
});

test('re-encodes even a small photo as JPEG', async () => {
  mockCameraPhoto(800, 600);
  expect(await photos.pickPhoto('camera')).toBe('file:///cache/encoded.jpeg');
});

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [1600, 900, []],
])('limits the longer edge of a %i × %i photo', async (width, height, expectedCalls) => {
  const context = mockCameraPhoto(width, height);
  await photos.pickPhoto('camera');
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});

test('releases both decoded images and their context', async () => {
  const { release } = mockCameraPhoto(4032, 3024);
  await photos.pickPhoto('camera');
  expect(release).toHaveBeenCalledTimes(3);
});

test('saves a photo in the user’s document directory', () => {
  photos.saveFile(KEY, 'file:///cache/encoded.jpeg');
  expect(photos.findFileUri(KEY)).toBe('file:///documents/queued-photos/user-1/photo-1.jpg');
});

test('deletes a file idempotently', () => {
  photos.saveFile(KEY, 'file:///cache/encoded.jpeg');
  photos.deleteFile(KEY);
  photos.deleteFile(KEY);
  expect(photos.findFileUri(KEY)).toBeNull();
});

test('deletes only the given user’s files', () => {
  photos.saveFile(KEY, 'file:///cache/encoded.jpeg');
  photos.saveFile({ ...KEY, userId: 'user-2' }, 'file:///cache/encoded.jpeg');
  photos.deleteUserFiles('user-1');
  expect([...mockFileUris]).toEqual(['file:///documents/queued-photos/user-2/photo-1.jpg']);
});

test('describes an upload by its URI', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockImplementation(() => {});
  await photos.createFormData('photo', 'file:///a.jpg');
  expect(append.mock.calls).toMatchObject([
    ['photo', { uri: 'file:///a.jpg', type: 'image/jpeg' }],
  ]);
});

test('clears both image caches', async () => {
  await photos.clearImageCache();
  expect(Image.clearMemoryCache).toHaveBeenCalled();
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
