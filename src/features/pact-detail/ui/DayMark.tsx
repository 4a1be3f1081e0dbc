import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayState } from '@/features/pacts/model/dayState';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Seal } from '@/shared/ui/Seal';

type Props = { state: DayState; seal: string | undefined; size: number };

/** Each state has its own shape, so the grid does not rely on colour. */
export function DayMark({ state, seal, size }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const frame = [styles.frame, { width: size, height: size }];
  const faintFill = { backgroundColor: tones.neutral.graphic, opacity: 0.45 };

  switch (state) {
    case 'kept':
      return <Seal emoji={seal ?? ''} size={size} />;
    case 'missed':
      return (
        <View style={[frame, { backgroundColor: colors.mutedFill }]}>
          <Icon name="close" size={size / 2} />
        </View>
      );
    case 'excused':
      return (
        <View style={[frame, { backgroundColor: tones.teal.fill }]}>
          <Icon name="bed" size={size * 0.55} color={tones.teal.text} />
        </View>
      );
    case 'open':
      return <View style={[frame, styles.ring, { borderColor: tones.brand.graphic }]} />;
    case 'rest':
    case 'hidden':
      return (
        <View style={frame}>
          <Icon name={state === 'rest' ? 'moon-outline' : 'eye-off-outline'} size={size / 2} />
        </View>
      );
    case 'upcoming':
      return (
        <View style={frame}>
          <View style={[styles.shape, faintFill, { width: size / 5, height: size / 5 }]} />
        </View>
      );
    case 'off':
      return (
        <View style={frame}>
          <View style={[styles.shape, faintFill, { width: size / 3, height: size / 15 }]} />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  ring: { borderWidth: 1.5, borderStyle: 'dashed' },
  shape: { borderRadius: radius.full },
});
