import type { View } from 'react-native';

export type Sharing = {
  shareText: (text: string) => Promise<void>;
  /** Saves `view` as a PNG file named `fileName` and hands the file to the share sheet. */
  shareViewImage: (view: View, fileName: string) => Promise<void>;
};
