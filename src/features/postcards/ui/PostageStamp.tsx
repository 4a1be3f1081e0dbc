import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { artColors } from '@/shared/art/artColors';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import type { Species } from '@/shared/art/pet/types';

const WIDTH = 64;
const HEIGHT = 66;

type Props = { species: Species };

export function PostageStamp({ species }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.stamp}>
      <Svg width={WIDTH} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Rect x={13} y={3} width={48} height={60} fill={artColors.peach} />
        {/* Round dots in the paper's colour cut the perforation. */}
        <Path
          d="M13 3h48v60h-48z"
          fill="none"
          stroke={artColors.paper}
          strokeWidth={4}
          strokeDasharray="0.01 5.99"
          strokeLinecap="round"
        />
        <Rect x={18} y={8} width={38} height={50} rx={2} fill={artColors.brand} />
        <Path
          d="M0 50q5-4 10 0t10 0t10 0M0 55q5-4 10 0t10 0t10 0M0 60q5-4 10 0t10 0t10 0"
          fill="none"
          stroke={artColors.ink}
          opacity={0.45}
        />
      </Svg>
      <View style={styles.portrait}>
        <PetAvatar species={species} size={32} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stamp: { width: WIDTH, height: HEIGHT, transform: [{ rotate: '4deg' }] },
  portrait: { position: 'absolute', left: 21, top: 14 },
});
