import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useAdapters } from '../adapters/AdaptersContext';
import { t } from '../i18n/i18n';
import { GUTTER, space } from '../theme/metrics';
import { Seal } from './Seal';
import { Touchable } from './Touchable';

type Props = { seals: readonly string[]; value: string; onChange: (seal: string) => void };

export function SealPicker({ seals, value, onChange }: Props): ReactNode {
  const { haptics } = useAdapters();

  function selectSeal(seal: string): void {
    haptics.playEffect('selection');
    onChange(seal);
  }

  return (
    <ScrollView
      horizontal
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
          <Seal emoji={seal} size={48} isMuted={seal !== value} />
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
    gap: space.sm,
    paddingHorizontal: GUTTER,
  },
});
