import { useFonts } from 'expo-font';

import { fontFamily } from '@/shared/theme/typography';
import { ICON_FONT } from '@/shared/ui/Icon';

/** Loads the bundled fonts. Returns true when they are ready. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamily.regular]: require('pretendard-std/dist/public/static/PretendardStd-Regular.otf'),
    [fontFamily.semibold]: require('pretendard-std/dist/public/static/PretendardStd-SemiBold.otf'),
    [fontFamily.bold]: require('pretendard-std/dist/public/static/PretendardStd-Bold.otf'),
    ...ICON_FONT,
  });
  // After an error the app starts with the system font.
  return isLoaded || error !== null;
}
