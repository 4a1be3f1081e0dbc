import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { PopIn } from '@/features/pet/ui/PopIn';
import { ArrivingPostcard } from '@/features/postcards/ui/ArrivingPostcard';
import { StepHeading } from '@/features/session/ui/StepHeading';
import type { Schemas } from '@/shared/api/types';
import { Confetti } from '@/shared/art/Confetti';
import { Decoration } from '@/shared/art/decorations/Decoration';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Pill } from '@/shared/ui/Pill';
import { Seal } from '@/shared/ui/Seal';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import { getGiftName } from '../model/getGiftName';

const DISC_SIZE = 196;

type Props = { dailyGift: Schemas['DailyGift'] };

export function GiftReveal({ dailyGift: { gift, ownedCount, totalCount, pet } }: Props): ReactNode {
  const { tones } = useTheme();
  const { petName, species } = usePetIdentity();
  const name = getGiftName(gift);
  useAnnouncement(name);

  if (gift.type === 'ticket') {
    return (
      <>
        <StepHeading
          align="center"
          title={name}
          message={t('gifts.ticketMessage', { pet: petName })}
        />
        <ArrivingPostcard postcard={gift.postcard} />
      </>
    );
  }

  const isSeal = gift.type === 'seal';
  return (
    <>
      <View style={styles.stage}>
        <Confetti />
        <PopIn>
          {isSeal ? (
            <Seal emoji={gift.seal} size={DISC_SIZE} />
          ) : (
            <View style={[styles.disc, { backgroundColor: tones.info.fill }]}>
              <Decoration decoration={gift.decoration} size={136} />
            </View>
          )}
        </PopIn>
        <View style={styles.pet}>
          <AnimatedPet
            species={species}
            personality={pet.personality}
            expression="happy"
            size={116}
          />
        </View>
      </View>
      <StepHeading
        align="center"
        title={name}
        message={isSeal ? t('gifts.sealMessage') : t('gifts.decorationMessage', { pet: petName })}
      />
      <View style={styles.progress}>
        <Pill tone="brand" icon="gift" text={t('gifts.progress', { ownedCount, totalCount })} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stage: { height: 280, alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pet: { position: 'absolute', bottom: 0, left: '50%', marginLeft: 36 },
  progress: { alignItems: 'center' },
});
