import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { WeekReview } from '@/features/history/model/buildWeekReview';
import { formatWeekRange } from '@/features/history/model/reviewSchedule';
import { PactResultRow } from '@/features/history/ui/PactResultRow';
import { CardText } from '@/features/share-cards/ui/CardText';
import type { Schemas } from '@/shared/api/types';
import { PetFigure } from '@/shared/art/pet/PetFigure';
import { t } from '@/shared/i18n/i18n';
import { space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { AvatarStack } from '@/shared/ui/AvatarStack';
import { Card } from '@/shared/ui/Card';
import { Column, Row } from '@/shared/ui/Stack';
import { Wordmark } from '@/shared/ui/Wordmark';

import { describeTotals, VERDICT_STYLES } from '../model/describeReview';
import { WeekStrip } from './WeekStrip';

const MAX_PACT_COUNT = 3;

type Props = { review: WeekReview; pet: Schemas['Pet'] };

/** The shared image. Friends appear only as avatars, because they did not agree to be named. */
export function WeekCard({ review, pet }: Props): ReactNode {
  const { gradients } = useTheme();
  const { weekStart, verdict, pacts, supporters } = review;
  const hiddenPactCount = pacts.length - MAX_PACT_COUNT;
  const companionsKey = supporters.length > 0 ? 'withFriends' : 'withPet';
  return (
    <LinearGradient colors={gradients.hero} style={styles.card}>
      <CardText variant="bodyStrong" tone="brand" align="center">
        {t('weekReview.share.cardTitle')} · {formatWeekRange(weekStart)}
      </CardText>
      <Column style={styles.centered}>
        <PetFigure
          species={pet.species}
          expression={VERDICT_STYLES[verdict].expression}
          size={140}
        />
        <CardText variant="display">{t(`weekReview.headline.${verdict}`)}</CardText>
        <CardText variant="paragraph" tone="neutral">
          {describeTotals(review)}
        </CardText>
      </Column>
      <WeekStrip days={review.days} hasFixedSize />
      {pacts.length > 0 && (
        <Card style={styles.pacts}>
          {pacts.slice(0, MAX_PACT_COUNT).map((result) => (
            <PactResultRow key={result.pact.id} result={result} hasFixedSize />
          ))}
          {hiddenPactCount > 0 && (
            <CardText variant="caption" tone="neutral" align="center">
              {t('weekReview.share.morePacts', { count: hiddenPactCount })}
            </CardText>
          )}
        </Card>
      )}
      <Row style={styles.centeredRow}>
        <AvatarStack
          avatars={[{ id: 'pet', species: pet.species }, ...supporters.map(({ person }) => person)]}
        />
        <CardText variant="bodyStrong" numberOfLines={1} style={styles.companions}>
          {t(`weekReview.share.${companionsKey}`, { petName: pet.name, count: supporters.length })}
        </CardText>
      </Row>
      <Row style={styles.centeredRow}>
        <Wordmark fontSize={20} />
      </Row>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: 20,
    paddingVertical: space.md,
  },
  centered: { alignItems: 'center' },
  centeredRow: { justifyContent: 'center' },
  pacts: { padding: space.md, gap: space.sm },
  companions: { flexShrink: 1 },
});
