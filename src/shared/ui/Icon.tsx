import createIconSet from '@expo/vector-icons/createIconSet';
import type { ReactNode } from 'react';

import { useTheme } from '../theme/useTheme';
import { ICON_GLYPHS } from './iconGlyphs.gen';

/** To use another Ionicons icon, write its full name and run `npm run icons:generate`. */
export type IconName = keyof typeof ICON_GLYPHS;

const Ionicons = createIconSet(ICON_GLYPHS, 'ionicons', require('./iconFont.gen.ttf'));

export const ICON_FONT = Ionicons.font;

type Props = { name: IconName; size?: number; color?: string };

/** A decorative icon. The control around it carries the label. */
export function Icon({ name, size = 20, color }: Props): ReactNode {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={color ?? colors.textMuted} aria-hidden />;
}
