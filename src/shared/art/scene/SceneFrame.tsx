import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** The coordinate system that every scene is drawn in. */
export const SCENE_WIDTH = 358;
export const SCENE_HEIGHT = 220;

export const SCENE_RADIUS = 20;

export type SceneProps = { height?: number; children?: ReactNode };

type Props = SceneProps & { artwork: ReactNode; onLayout?: ViewProps['onLayout'] };

/** Fills its parent's width. `artwork` is decorative; `children` stay accessible above it. */
export function SceneFrame({
  height = SCENE_HEIGHT,
  artwork,
  onLayout,
  children,
}: Props): ReactElement {
  return (
    <View style={[styles.frame, { height }]} onLayout={onLayout}>
      <View aria-hidden style={styles.artwork}>
        {artwork}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', borderRadius: SCENE_RADIUS, overflow: 'hidden' },
  artwork: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
});
