import { palette } from './palette';
import { darkTones, lightTones, type Tone, type ToneColors } from './tones';

export type Theme = {
  mode: 'light' | 'dark';
  colors: {
    background: string;
    surface: string;
    text: string;
    textMuted: string;
    border: string;
    /** For the outlines of controls, which need more contrast than a card's. */
    borderStrong: string;
    mutedFill: string;
    buttonFill: string;
    dangerFill: string;
    /** Text and icons on `buttonFill` and `dangerFill`. */
    onFill: string;
  };
  tones: Record<Tone, ToneColors>;
  gradients: {
    /** Behind a whole screen, top to bottom. */
    screen: readonly [string, string];
    /** Behind a celebratory card. */
    hero: readonly [string, string];
  };
};

const fillColors = {
  buttonFill: palette.orange700,
  dangerFill: palette.red700,
  onFill: palette.white,
};

export const lightTheme: Theme = {
  mode: 'light',
  colors: {
    background: palette.white,
    surface: palette.white,
    text: palette.gray900,
    textMuted: palette.gray700,
    border: palette.gray200,
    borderStrong: palette.gray300,
    mutedFill: palette.gray100,
    ...fillColors,
  },
  tones: lightTones,
  gradients: {
    screen: [palette.orange100, palette.white],
    hero: [palette.orange100, palette.cream],
  },
};

export const darkTheme: Theme = {
  mode: 'dark',
  colors: {
    background: palette.gray950,
    surface: palette.gray850,
    text: palette.gray200,
    textMuted: palette.gray500,
    border: palette.gray800,
    borderStrong: palette.gray750,
    mutedFill: palette.gray800,
    ...fillColors,
  },
  tones: darkTones,
  gradients: {
    screen: [palette.orange950, palette.gray950],
    hero: [palette.orange950, palette.umber],
  },
};
