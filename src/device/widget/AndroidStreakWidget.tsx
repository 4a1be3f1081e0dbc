import type { JSX } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';

import { radius, space } from '@/shared/theme/metrics';

import type { WidgetColors, WidgetContent } from './widgetContent';

/** The file name of the font that app.config.js bundles for the widget. */
const BOLD_FONT = 'PretendardStd-Bold';

const FLAME_PATH =
  'M11 1c1 5 9 7.5 9 14a8 8 0 0 1-16 0c0-3 1.5-5 3-6.5c.3 1.7 1 2.7 2 3.3C9 8 9 4 11 1z';

type Props = { content: WidgetContent; colors: WidgetColors };

export function AndroidStreakWidget({ content, colors }: Props): JSX.Element {
  const flameSvg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${FLAME_PATH}" fill="${colors.flame}"/></svg>`;
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={content.accessibilityLabel}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'space-between',
        padding: space.md,
        borderRadius: radius.lg,
        backgroundColor: colors.background,
      }}
    >
      <FlexWidget>
        <FlexWidget style={{ flexDirection: 'row', alignItems: 'center', flexGap: space.xs }}>
          <SvgWidget svg={flameSvg} style={{ width: 28, height: 28 }} />
          <TextWidget
            text={content.streakText}
            style={{ fontSize: 36, fontFamily: BOLD_FONT, color: colors.text }}
          />
        </FlexWidget>
        <TextWidget
          text={content.streakCaption}
          style={{ fontSize: 13, color: colors.mutedText }}
        />
      </FlexWidget>
      <TextWidget
        text={content.statusText}
        maxLines={1}
        truncate="END"
        style={{
          paddingHorizontal: space.sm,
          paddingVertical: space.xs,
          borderRadius: radius.md,
          backgroundColor: colors.statusFill,
          fontSize: 12,
          fontFamily: BOLD_FONT,
          color: colors.statusText,
        }}
      />
    </FlexWidget>
  );
}
