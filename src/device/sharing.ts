import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import type { Sharing } from '@/shared/adapters/Sharing';

import { prepareTemporaryFile } from './temporaryFiles';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareViewImage(view, fileName) {
    const image = await captureRef(view, { format: 'png', result: 'base64' });
    const file = prepareTemporaryFile(fileName);
    file.write(image, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
