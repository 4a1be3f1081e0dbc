import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

/** Pins the theme of a subtree, such as an image that is shared outside the app. */
export const FixedThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
  const systemTheme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return use(FixedThemeContext) ?? systemTheme;
}
