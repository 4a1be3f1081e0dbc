import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

export type ArtProps = {
  size: number;
  /** Without a label the art is decorative, and screen readers skip it. */
  accessibilityLabel?: string;
};

type Props = ArtProps & { style?: StyleProp<ViewStyle>; children: ReactNode };

/** A square of `size` points that holds the stacked layers of one picture. */
export function ArtFrame({ size, accessibilityLabel, style, children }: Props): ReactElement {
  const isLabelled = accessibilityLabel !== undefined;
  return (
    <View
      accessible={isLabelled}
      role={isLabelled ? 'img' : undefined}
      aria-label={accessibilityLabel}
      aria-hidden={!isLabelled}
      style={[styles.frame, { width: size, height: size }, style]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { pointerEvents: 'none' } });
