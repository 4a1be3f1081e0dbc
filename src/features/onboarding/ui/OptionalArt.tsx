import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { CenteredArt } from './CenteredArt';

const MIN_WINDOW_HEIGHT = 740;

type Props = { children: ReactNode };

/** A picture under a form, left out on a short screen, where the footer would crop it. */
export function OptionalArt({ children }: Props): ReactNode {
  const { height } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT) return null;
  return <CenteredArt>{children}</CenteredArt>;
}
