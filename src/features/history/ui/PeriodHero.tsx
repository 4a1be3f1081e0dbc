import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Pill, type PillProps } from '@/shared/ui/Pill';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

const MIN_STATISTIC_WIDTH = 72;

type Props = {
  figure: string;
  caption: string;
  badge?: PillProps | null;
  statistics: { name: string; value: string }[];
};

/** A period's headline figure beside the pet, above its other statistics. */
export function PeriodHero({ figure, caption, badge, statistics }: Props): ReactNode {
  const { colors, gradients } = useTheme();
  const { fontScale } = useWindowDimensions();
  const pet = useCurrentUser().data?.pet;
  return (
    <LinearGradient colors={gradients.hero} style={styles.hero}>
      <Row>
        <Column fill accessible style={styles.inset}>
          <Text
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1.2}
            style={styles.figure}
          >
            {figure}
          </Text>
          <Text variant="label">{caption}</Text>
        </Column>
        {pet && <AnimatedPet species={pet.species} expression="happy" size={104} />}
      </Row>
      {badge && (
        <Row style={styles.inset}>
          <Pill {...badge} />
        </Row>
      )}
      <Row wrap role="list" style={styles.statistics}>
        {statistics.map(({ name, value }) => (
          <Column
            key={name}
            accessible
            role="listitem"
            aria-label={`${name}: ${value}`}
            style={[
              styles.statistic,
              { flexBasis: MIN_STATISTIC_WIDTH * fontScale, backgroundColor: colors.surface },
            ]}
          >
            <Text variant="heading" align="center">
              {value}
            </Text>
            <Text variant="caption" tone="neutral" align="center">
              {name}
            </Text>
          </Column>
        ))}
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.sm, padding: space.md, borderRadius: radius.xl },
  inset: { paddingLeft: space.sm },
  figure: { fontSize: 50, lineHeight: 58 },
  statistics: { alignItems: 'stretch' },
  statistic: { flexGrow: 1, paddingVertical: space.sm, borderRadius: radius.lg },
});
