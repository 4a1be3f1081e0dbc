import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/features/share-cards/ui/CardText';
import type { Schemas } from '@/shared/api/types';
import { Confetti } from '@/shared/art/Confetti';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { PetFigure } from '@/shared/art/pet/PetFigure';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Column, Row } from '@/shared/ui/Stack';
import { Wordmark } from '@/shared/ui/Wordmark';

import { getFeaturedPeople, getRecapHeadline, isProvisional } from '../model/describeRecap';

type Props = { recap: Schemas['Recap']; isTitleShown: boolean };

const MAX_STANDING_COUNT = 4;

/** For people outside the pact, so it names the sender too instead of saying "you". */
export function RecapCard({ recap, isTitleShown }: Props): ReactNode {
  const { colors, gradients } = useTheme();
  const { pact, round, standings, keptCount, dueCount } = recap;
  const people = getFeaturedPeople(recap, null);
  const hiddenCount = standings.length - MAX_STANDING_COUNT;
  const roundKey = isProvisional(round) ? 'provisionalRound' : 'round';

  return (
    <LinearGradient colors={gradients.hero} style={styles.card}>
      <Column>
        <CardText variant="heading" align="center" numberOfLines={1} adjustsFontSizeToFit>
          {isTitleShown ? pact.terms.title : t('shareCards.recap.privateTitle')}
        </CardText>
        <CardText variant="captionStrong" tone="brand" align="center">
          {t(`shareCards.recap.${roundKey}`, { index: round.index })}
        </CardText>
      </Column>
      <View style={styles.pets}>
        {dueCount > 0 && <Confetti />}
        {people.map(({ id, species }) => (
          <PetFigure
            key={id}
            species={species}
            expression="happy"
            size={people.length > 1 ? 104 : 132}
          />
        ))}
      </View>
      <Column>
        <CardText variant="title" align="center" numberOfLines={2} adjustsFontSizeToFit>
          {getRecapHeadline(recap, null)}
        </CardText>
        <CardText tone="neutral" align="center">
          {dueCount === 0
            ? t('recap.nothingDue')
            : t('shareCards.recap.summary', { keptCount, dueCount })}
          {hiddenCount > 0 && ` · ${t('pactDetail.members.count', { count: standings.length })}`}
        </CardText>
      </Column>
      <Row gap="xs" style={[styles.standings, { backgroundColor: colors.surface }]}>
        {standings.slice(0, MAX_STANDING_COUNT).map((standing) => (
          <Column key={standing.participantId} fill style={styles.standing}>
            <PetAvatar species={standing.person?.species ?? null} size={36} />
            <CardText variant="captionStrong" numberOfLines={1} style={styles.name}>
              {getPersonName(standing.person, null)}
            </CardText>
            <CardText variant="caption" tone="neutral">
              {t('recap.score', standing)}
            </CardText>
          </Column>
        ))}
      </Row>
      <Wordmark fontSize={18} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignItems: 'center', justifyContent: 'space-between', padding: space.lg },
  pets: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  standings: { alignSelf: 'stretch', padding: 10, borderRadius: radius.lg },
  standing: { alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: 2 },
});
