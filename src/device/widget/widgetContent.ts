import type { WidgetState } from '@/shared/adapters/Widget';
import { t } from '@/shared/i18n/i18n';
import { darkTheme, lightTheme, type Theme } from '@/shared/theme/themes';
import type { Tone } from '@/shared/theme/tones';

/** Must equal the widget's name in app.config.js. */
export const WIDGET_NAME = 'Streak';

export type WidgetColors = Record<
  'background' | 'text' | 'mutedText' | 'flame' | 'paw' | 'statusFill' | 'statusText',
  `#${string}`
>;

/** Everything that either platform draws. It holds no null, which iOS cannot store. */
export type WidgetContent = {
  streakText: string;
  streakCaption: string;
  statusText: string;
  isDone: boolean;
  accessibilityLabel: string;
  light: WidgetColors;
  dark: WidgetColors;
};

const STATUS_TONES: Record<WidgetState['todayStatus'], Tone> = {
  done: 'success',
  due: 'brand',
  missed: 'neutral',
  free: 'neutral',
};

function getColors({ colors, tones }: Theme, state: WidgetState | null): WidgetColors {
  const statusColors = tones[state ? STATUS_TONES[state.todayStatus] : 'neutral'];
  // The theme types its colours as strings, and all of them are hexadecimal.
  return {
    background: colors.surface,
    text: colors.text,
    mutedText: colors.textMuted,
    flame: tones[state?.streakCount ? 'brand' : 'neutral'].graphic,
    paw: tones.brand.graphic,
    statusFill: statusColors.fill,
    statusText: statusColors.text,
  } as WidgetColors;
}

/** `state` is null when nobody is signed in. `day` names the day that the status is about. */
export function getWidgetContent(
  state: WidgetState | null,
  day: string = t('widget.today'),
): WidgetContent {
  const statusText = t(`widget.status.${state?.todayStatus ?? 'signedOut'}`, { day });
  return {
    streakText: state ? String(state.streakCount) : t('widget.noStreak'),
    streakCaption: t('widget.streak'),
    statusText,
    isDone: state?.todayStatus === 'done',
    accessibilityLabel: state
      ? t('widget.label', { streak: state.streakCount, status: statusText })
      : statusText,
    light: getColors(lightTheme, state),
    dark: getColors(darkTheme, state),
  };
}
