import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Wordmark } from '@/shared/ui/Wordmark';

export function WelcomeHero(): ReactNode {
  const { width, height } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const shibaSize = Math.min(width / 2, height / (isTextLarge ? 6 : 4));
  return (
    <Column gap="md" style={styles.hero}>
      <View style={styles.pets}>
        <AnimatedPet species="shiba" expression="happy" personality="energetic" size={shibaSize} />
        {/* Each drawing has an empty margin, which the overlap removes. */}
        <View style={{ marginLeft: -shibaSize * 0.19 }}>
          <AnimatedPet species="cat" personality="curious" size={shibaSize * 0.9} />
        </View>
      </View>
      <Wordmark fontSize={38} />
      <Text variant="paragraph" tone="neutral" align="center">
        {t('signIn.tagline')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingBottom: space.xxl },
  pets: { flexDirection: 'row', alignItems: 'flex-end' },
});
