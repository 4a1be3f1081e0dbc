import { palette } from './palette';

export type Tone =
  'neutral' | 'brand' | 'success' | 'warning' | 'info' | 'violet' | 'teal' | 'danger';

/** `text` keeps a contrast of 4.5:1 on `fill` and on the background. `graphic` is for shapes only. */
export type ToneColors = { fill: string; text: string; graphic: string };

export const lightTones: Record<Tone, ToneColors> = {
  neutral: { fill: palette.gray100, text: palette.gray700, graphic: palette.gray600 },
  brand: { fill: palette.orange50, text: palette.orange800, graphic: palette.orange500 },
  success: { fill: '#E6F4E7', text: '#256B29', graphic: '#4CAF50' },
  warning: { fill: '#FFF3D9', text: '#805400', graphic: '#FF9800' },
  info: { fill: '#E0F0FD', text: '#0F5FA6', graphic: '#2196F3' },
  violet: { fill: '#EFE9FB', text: '#5E35B1', graphic: '#8E6BD8' },
  teal: { fill: '#DFF3F1', text: '#00695F', graphic: '#26A69A' },
  danger: { fill: '#FDEAEA', text: palette.red700, graphic: '#D32F2F' },
};

export const darkTones: Record<Tone, ToneColors> = {
  neutral: { fill: palette.gray800, text: palette.gray500, graphic: palette.gray500 },
  brand: { fill: palette.orange950, text: palette.orange300, graphic: palette.orange500 },
  success: { fill: '#223424', text: '#81C784', graphic: '#4CAF50' },
  warning: { fill: '#3B2F18', text: '#FFCA5F', graphic: '#FFA726' },
  info: { fill: '#1C2F3E', text: '#7CC0F7', graphic: '#2196F3' },
  violet: { fill: '#2E2740', text: '#C3ADF2', graphic: '#A283E6' },
  teal: { fill: '#1B3331', text: '#72CFC6', graphic: '#26A69A' },
  danger: { fill: '#3B2020', text: palette.red300, graphic: '#EF5350' },
};
