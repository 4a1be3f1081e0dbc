import type { ReactNode, Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, radius } from '@/shared/theme/metrics';
import { lightTheme } from '@/shared/theme/themes';
import { FixedThemeContext, useTheme } from '@/shared/theme/useTheme';

/** On a 3× screen these give 1080×1350 and 1080×1920 pixels. */
const CARD_SIZES = { post: { width: 360, height: 450 }, story: { width: 360, height: 640 } };
/** Leaves room for two switches and the share button on an 844-point window. */
const MAX_WINDOW_HEIGHT_RATIO = 0.52;

export type CardFormat = keyof typeof CARD_SIZES;

type Props = { format: CardFormat; cardRef: Ref<View>; children: ReactNode };

/** Scales the card to fit. `cardRef` lies inside the transform, so its capture has the full size. */
export function CardPreview({ format, cardRef, children }: Props): ReactNode {
  const borderColor = useTheme().colors.border;
  const windowSize = useWindowDimensions();
  const size = CARD_SIZES[format];
  const scale = Math.min(
    (windowSize.width - 2 * GUTTER) / size.width,
    (windowSize.height * MAX_WINDOW_HEIGHT_RATIO) / size.height,
  );

  return (
    <View
      style={[
        styles.frame,
        { width: size.width * scale, height: size.height * scale, borderColor },
      ]}
    >
      <View style={[size, { transform: [{ scale }] }]}>
        <View ref={cardRef} testID="share-card" collapsable={false} style={styles.card}>
          <FixedThemeContext value={lightTheme}>{children}</FixedThemeContext>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.xl,
    borderWidth: 1,
    overflow: 'hidden',
  },
  card: { flex: 1, backgroundColor: lightTheme.colors.background, overflow: 'hidden' },
});
