import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import type { Schemas } from '@/shared/api/types';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { totals: Schemas['Totals'] };

export function YearHero({ totals }: Props): ReactNode {
  const { colors, gradients } = useTheme();
  const pet = useCurrentUser().data?.pet;
  const { keptDayCount, bestStreak, keptCount, dueCount } = totals;
  const percent = Math.round((keptCount / Math.max(1, dueCount)) * 100);
  const statistics = [
    { name: t('year.bestStreak'), value: t('year.days', { count: bestStreak }) },
    { name: t('year.checkIns'), value: String(keptCount) },
    ...(dueCount > 0 ? [{ name: t('year.keptRate'), value: t('year.percent', { percent }) }] : []),
  ];

  return (
    <LinearGradient colors={gradients.hero} style={styles.hero}>
      <Row>
        <Column fill accessible style={styles.total}>
          <Text variant="display" maxFontSizeMultiplier={1.3} style={styles.count}>
            {keptDayCount}
          </Text>
          <Text variant="label">{t('year.keptDays', { count: keptDayCount })}</Text>
        </Column>
        {pet && <AnimatedPet species={pet.species} expression="happy" size={112} />}
      </Row>
      <Row wrap>
        {statistics.map(({ name, value }) => (
          <Column
            key={name}
            accessible
            role="img"
            aria-label={`${name}: ${value}`}
            style={[styles.statistic, { backgroundColor: colors.surface }]}
          >
            <Text variant="heading">{value}</Text>
            <Text variant="caption" tone="neutral">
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
  total: { paddingLeft: space.md },
  count: { fontSize: 56, lineHeight: 62 },
  statistic: { flexGrow: 1, padding: 10, borderRadius: radius.lg, alignItems: 'center' },
});
