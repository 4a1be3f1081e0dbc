import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  function createEntry(...segments) {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    const listUris = () => [...mockDisk.keys()].filter((key) => key.startsWith(uri));
    const entry = {
      uri,
      create() {},
      write: (text) => mockDisk.set(uri, text),
      text: async () => mockDisk.get(uri),
      delete: () => listUris().forEach((key) => mockDisk.delete(key)),
      move(destination) {
        destination.write(mockDisk.get(uri));
        mockDisk.delete(uri);
      },
    };
    return Object.defineProperties(entry, {
      exists: { get: () => listUris().length > 0 },
      size: { get: () => mockDisk.get(uri).length },
    });
  }
  return { Paths: { cache: 'cache' }, File: createEntry, Directory: createEntry };
});

beforeEach(() => mockDisk.clear());

function pickDocument() {
  mockDisk.set('cache/copy', '{}');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'cache/copy', name: 'data.json' }] });
  return files.pickFile();
}

test('shares a JSON file that holds the text', async () => {
  await files.shareJsonFile('data.json', '{}');
  const [uri, { mimeType }] = shareAsync.mock.calls[0];
  expect([mockDisk.get(uri), mimeType]).toEqual(['{}', 'application/json']);
});

test('returns the name, size and text of the picked file', async () => {
  const { name, sizeBytes, readText } = await pickDocument();
  expect([name, sizeBytes, await readText()]).toEqual(['data.json', 2, '{}']);
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickFile()).toBeNull();
});

test('deletes both the shared file and the picked copy', async () => {
  await files.shareJsonFile('data.json', '{}');
  await pickDocument();
  await files.deleteTemporaryFiles();
  expect([...mockDisk.keys()]).toEqual([]);
});
