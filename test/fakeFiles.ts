import type { Files, PickedFile } from '@/shared/adapters/Files';

export function buildPickedFile(text: string, overrides: Partial<PickedFile> = {}): PickedFile {
  const readText = jest.fn(async () => text);
  return { name: 'pawpact-data.json', sizeBytes: text.length, readText, ...overrides };
}

/** Without `pickedFile`, the picker is cancelled. */
export function createFakeFiles(pickedFile: PickedFile | null = null): Files {
  return {
    shareJsonFile: jest.fn(async () => {}),
    pickFile: jest.fn(async () => pickedFile),
    deleteTemporaryFiles: jest.fn(async () => {}),
  };
}
