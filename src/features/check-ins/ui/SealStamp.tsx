import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { useAdapters } from '@/shared/adapters/AdaptersContext';
import { useIsOffline } from '@/shared/api/connectivity';
import { Confetti } from '@/shared/art/Confetti';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { Seal } from '@/shared/ui/Seal';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

const IMPACT_DELAY_MS = 120;
const DISPLAY_DURATION_MS = 1500;

type Props = { seal: string; onFinished: () => void };

/** The seal lands like a stamp, stays for a moment, then calls `onFinished`. */
export function SealStamp({ seal, onFinished }: Props): ReactNode {
  const { haptics } = useAdapters();
  const isOffline = useIsOffline();
  const progress = useSharedValue(0);
  const handleFinished = useEffectEvent(onFinished);
  useAnnouncement(t('checkIns.sealed'));

  useEffect(() => {
    progress.set(withSpring(1, { mass: 0.8, stiffness: 320, damping: 17 }));
    const timers = [
      setTimeout(() => haptics.playEffect('stamp'), IMPACT_DELAY_MS),
      setTimeout(() => handleFinished(), DISPLAY_DURATION_MS),
    ];
    return () => timers.forEach(clearTimeout);
  }, [haptics, progress]);

  const stampStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.4], [0, 1], 'clamp'),
    transform: [
      { scale: interpolate(progress.get(), [0, 1], [2.1, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-28, -8])}deg` },
    ],
  }));

  return (
    <Column gap="xs" style={styles.container}>
      <Confetti />
      <Animated.View style={[styles.stamp, stampStyle]}>
        <Seal emoji={seal} size={128} />
      </Animated.View>
      <Text variant="title">{t('checkIns.sealed')}</Text>
      <Text tone="neutral" align="center">
        {t(isOffline ? 'checkIns.sealedOffline' : 'checkIns.sealedOnline')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', paddingVertical: space.xl },
  stamp: { marginBottom: space.md },
});
