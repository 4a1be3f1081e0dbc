import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardText } from '@/features/share-cards/ui/CardText';
import { PetFigure } from '@/shared/art/pet/PetFigure';
import type { Species } from '@/shared/art/pet/types';
import { PetScene } from '@/shared/art/scene/PetScene';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Column, Row } from '@/shared/ui/Stack';
import { Wordmark } from '@/shared/ui/Wordmark';

import type { PactInvite } from '../model/useInviteActions';
import { InviteQrCode } from './InviteQrCode';

type Props = { invite: PactInvite; title: string; species: Species };

/** The vertical padding keeps the content clear of the controls that apps draw over a story. */
export function InviteStory({ invite, title, species }: Props): ReactNode {
  const { colors, gradients } = useTheme();
  return (
    <LinearGradient colors={gradients.hero} style={styles.story}>
      <Wordmark fontSize={22} />
      <Column gap="xs">
        <CardText variant="label" tone="brand" align="center">
          {t('shareCards.invite.heading')}
        </CardText>
        <CardText variant="display" align="center" numberOfLines={3} adjustsFontSizeToFit>
          {title}
        </CardText>
      </Column>
      <View style={[styles.ticket, { backgroundColor: colors.surface }]}>
        <PetScene timeOfDay="day" height={200}>
          <View style={styles.pet}>
            <PetFigure species={species} expression="happy" size={160} />
          </View>
        </PetScene>
        <Row gap="xs">
          <InviteQrCode url={invite.url} size={128} />
          <Column fill gap="xs">
            <CardText variant="captionStrong" tone="neutral">
              {t('shareCards.invite.instruction')}
            </CardText>
            <CardText
              variant="display"
              tone="brand"
              numberOfLines={1}
              adjustsFontSizeToFit
              style={styles.code}
            >
              {invite.code}
            </CardText>
          </Column>
        </Row>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  story: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingHorizontal: space.xl,
    paddingVertical: 40,
  },
  ticket: {
    alignSelf: 'stretch',
    gap: space.xs,
    padding: space.sm,
    borderRadius: radius.xl + space.xs,
  },
  pet: { position: 'absolute', bottom: space.sm, alignSelf: 'center' },
  code: { letterSpacing: 1.5 },
});
