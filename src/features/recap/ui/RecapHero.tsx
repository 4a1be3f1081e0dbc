import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { Confetti } from '@/shared/art/Confetti';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { SpotIllustration } from '@/shared/art/SpotIllustration';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { useTheme } from '@/shared/theme/useTheme';
import { Pill } from '@/shared/ui/Pill';
import { Text } from '@/shared/ui/Text';

import {
  getFeaturedPeople,
  getRecapHeadline,
  getRecapSummary,
  isProvisional,
} from '../model/describeRecap';
import { Forfeit } from './Forfeit';

type Props = { recap: Schemas['Recap'] };

const PET_AREA_HEIGHT = 128;
const GROUP_PET_SIZE = 104;
const MAX_LARGE_HEADLINE_LENGTH = 40;

export function RecapHero({ recap }: Props): ReactNode {
  const { gradients } = useTheme();
  const isTextLarge = useIsTextLarge();
  const userId = useUserId();
  const people = getFeaturedPeople(recap, userId);
  const headline = getRecapHeadline(recap, userId);
  const isHeadlineLong = isTextLarge || headline.length > MAX_LARGE_HEADLINE_LENGTH;
  const petSize = people.length > 1 ? GROUP_PET_SIZE : PET_AREA_HEIGHT;

  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.hero}
    >
      {isProvisional(recap.round) ? (
        <View style={[styles.badge, !isTextLarge && styles.cornerBadge]}>
          <Pill tone="violet" icon="hourglass" text={t('recap.provisional')} />
        </View>
      ) : (
        <View style={styles.confetti}>{recap.dueCount > 0 && <Confetti />}</View>
      )}
      <View style={styles.pets}>
        {people.length === 0 && <SpotIllustration name="friends" size={PET_AREA_HEIGHT} />}
        {people.map(({ id, species }) => (
          <View key={id} style={styles.pet}>
            <AnimatedPet species={species} expression="happy" size={petSize} />
          </View>
        ))}
      </View>
      <Text variant={isHeadlineLong ? 'heading' : 'title'} role="heading" align="center">
        {headline}
      </Text>
      <Text tone="neutral" align="center">
        {getRecapSummary(recap)}
      </Text>
      {recap.pact.terms.stakes && <Forfeit recap={recap} />}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 2, padding: space.lg, borderRadius: radius.xl, overflow: 'hidden' },
  // A fixed height keeps the pieces clear of a headline of several lines.
  confetti: { position: 'absolute', top: 0, left: 0, right: 0, height: 210 },
  badge: { alignSelf: 'flex-start' },
  cornerBadge: { position: 'absolute', top: space.md, left: space.md },
  pets: {
    height: PET_AREA_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  pet: { marginHorizontal: -space.md },
});
