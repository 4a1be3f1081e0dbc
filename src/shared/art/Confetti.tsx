import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { artColors } from './artColors';
import { CANVAS_SIZE } from './Canvas';
import { KeyframeLayer } from './motion/KeyframeLayer';
import { createTrack, type Keyframes } from './motion/keyframes';
import { useTimeline } from './motion/useTimeline';

const FALL_MS = 2000;
const FALL_DISTANCE = 160;

// The resting positions leave the centre and the lower third free for a pet and a headline.
const PIECES = (
  [
    { left: '9%', top: '14%', degrees: -70, color: artColors.brand },
    { left: '26%', top: '9%', degrees: 40, color: artColors.sky },
    { left: '20%', top: '45%', degrees: -20, color: artColors.gold },
    { left: '6%', top: '38%', degrees: 30, color: artColors.teal },
    { left: '17%', top: '26%', degrees: 75, color: artColors.peach },
    { left: '71%', top: '8%', degrees: -35, color: artColors.gold },
    { left: '76%', top: '37%', degrees: 10, color: artColors.brand },
    { left: '85%', top: '16%', degrees: 60, color: artColors.leaf },
    { left: '91%', top: '48%', degrees: -50, color: artColors.sky },
  ] as const
).map(({ degrees, ...piece }, index) => {
  const start = (index % 4) * 0.08;
  const end = start + 0.75;
  const direction = index % 2 === 0 ? 1 : -1;
  const keyframes: Keyframes = {
    translateX: createTrack([0, 12 * direction, -8 * direction, 0], start, end),
    translateY: createTrack([-FALL_DISTANCE, 0], start, end),
    rotate: createTrack([degrees - 400 * direction, degrees], start, end),
    opacity: createTrack([0, 1], start, start + 0.15),
  };
  return { ...piece, keyframes };
});

/** Covers its parent. The pieces fall once on mount and stay where they stop. */
export function Confetti(): ReactElement {
  const progress = useTimeline({ isStarted: true, durationMs: FALL_MS });
  return (
    <View aria-hidden style={styles.container}>
      {PIECES.map(({ left, top, color, keyframes }) => (
        <View key={left} style={[styles.position, { left, top }]}>
          <KeyframeLayer size={CANVAS_SIZE} progress={progress} keyframes={keyframes}>
            <View style={[styles.piece, { backgroundColor: color }]} />
          </KeyframeLayer>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...StyleSheet.absoluteFillObject, overflow: 'hidden', pointerEvents: 'none' },
  position: { position: 'absolute', width: 7, height: 12 },
  piece: { flex: 1, borderRadius: 2 },
});
