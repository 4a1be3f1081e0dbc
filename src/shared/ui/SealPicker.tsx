import { useRef, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
// On Android, a sheet's pan gesture takes every drag from React Native's own ScrollView.
import { ScrollView } from 'react-native-gesture-handler';

import { useAdapters } from '../adapters/AdaptersContext';
import { t } from '../i18n/i18n';
import { GUTTER, space } from '../theme/metrics';
import { Seal } from './Seal';
import { Touchable } from './Touchable';

const SEAL_SIZE = 48;
const SEAL_GAP = space.sm;

type Props = { seals: readonly string[]; value: string; onChange: (seal: string) => void };

export function SealPicker({ seals, value, onChange }: Props): ReactNode {
  const { haptics } = useAdapters();
  const windowWidth = useWindowDimensions().width;
  const scrollRef = useRef<ScrollView>(null);

  // The preselected seal can lie past the edge of the screen.
  function scrollToSelectedSeal(): void {
    const rightEdge = GUTTER + (seals.indexOf(value) + 1) * (SEAL_SIZE + SEAL_GAP);
    scrollRef.current?.scrollTo({ x: Math.max(0, rightEdge - windowWidth), animated: false });
  }

  function selectSeal(seal: string): void {
    haptics.playEffect('selection');
    onChange(seal);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      onContentSizeChange={scrollToSelectedSeal}
      role="radiogroup"
      aria-label={t('common.seals')}
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {seals.map((seal) => (
        <Touchable
          key={seal}
          role="radio"
          label={t('common.seal', { seal })}
          aria-checked={seal === value}
          onPress={() => selectSeal(seal)}
        >
          <Seal emoji={seal} size={SEAL_SIZE} isMuted={seal !== value} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -GUTTER },
  content: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SEAL_GAP,
    paddingHorizontal: GUTTER,
  },
});
