import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from '@/shared/adapters/Files';

import { deleteTemporaryFiles, prepareTemporaryFile } from './temporaryFiles';

export const files: Files = {
  // The file outlives this call, because an Android app may read it after the share sheet closes.
  async shareJsonFile(fileName, text) {
    const file = prepareTemporaryFile(fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickFile() {
    // There is no type filter, because mail and chat apps save JSON under various MIME types.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = prepareTemporaryFile('picked');
    new File(asset.uri).move(file);
    return { name: asset.name, sizeBytes: file.size, readText: () => file.text() };
  },
  deleteTemporaryFiles,
};
