import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';

import { CenteredArt } from './CenteredArt';

const MIN_WINDOW_HEIGHT = 740;

type Props = { children: ReactNode };

/** A picture under a form, left out where a short screen or large text makes the footer crop it. */
export function OptionalArt({ children }: Props): ReactNode {
  const { height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  if (isTextLarge || height < MIN_WINDOW_HEIGHT) return null;
  return <CenteredArt>{children}</CenteredArt>;
}
