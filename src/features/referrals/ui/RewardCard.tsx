import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { Icon } from '@/shared/ui/Icon';
import { Pill } from '@/shared/ui/Pill';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { REWARD_VALUES } from '../model/describeReward';
import { getProgressSlots, type ProgressSlot } from '../model/getProgressSlots';

const AVATAR_SIZE = 60;

function FriendSlot({ slot, slotNumber }: { slot: ProgressSlot; slotNumber: number }): ReactNode {
  const { colors, tones } = useTheme();
  const borderColor = slot?.hasCheckedIn ? tones.success.graphic : colors.surface;
  return (
    <Column fill gap="xs" style={styles.centered}>
      <View style={[styles.ring, { backgroundColor: colors.surface, borderColor }]}>
        {slot ? (
          <PetAvatar
            species={slot.person?.species ?? null}
            size={AVATAR_SIZE}
            isMuted={!slot.hasCheckedIn}
          />
        ) : (
          <Icon name="paw-outline" size={26} />
        )}
        {slot?.hasCheckedIn && (
          <View style={[styles.badge, { backgroundColor: colors.surface }]}>
            <Icon name="checkmark-circle" size={22} color={tones.success.graphic} />
          </View>
        )}
      </View>
      <Text
        variant="captionStrong"
        tone={slot ? undefined : 'neutral'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
      >
        {slot
          ? (slot.person?.displayName ?? t('referrals.friends.hidden'))
          : t('referrals.reward.openSlot', { slotNumber })}
      </Text>
    </Column>
  );
}

type Props = { referrals: Schemas['Referrals'] };

export function RewardCard({ referrals }: Props): ReactNode {
  const { gradients } = useTheme();
  const { rewardedAt, checkedInCount } = referrals;
  return (
    <LinearGradient colors={gradients.hero} style={[styles.card, styles.centered]}>
      <Column gap="xs">
        <Text variant="title" role="heading" align="center">
          {t(`referrals.reward.${rewardedAt ? 'earnedTitle' : 'title'}`, REWARD_VALUES)}
        </Text>
        <Text align="center">
          {rewardedAt
            ? t('referrals.reward.earnedMessage', { date: formatDate(rewardedAt, 'd MMM yyyy') })
            : t('referrals.reward.message')}
        </Text>
      </Column>
      <Row aria-hidden style={styles.slots}>
        {getProgressSlots(referrals).map((slot, index) => (
          <FriendSlot key={index} slot={slot} slotNumber={index + 1} />
        ))}
      </Row>
      <Pill
        tone={checkedInCount > 0 ? 'success' : 'neutral'}
        text={t('referrals.reward.progress', { ...REWARD_VALUES, checkedInCount })}
      />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.lg, borderRadius: radius.xl },
  centered: { alignItems: 'center' },
  slots: { alignSelf: 'stretch' },
  ring: {
    width: AVATAR_SIZE + space.sm,
    height: AVATAR_SIZE + space.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2,
  },
  badge: { position: 'absolute', right: -space.xs, bottom: -space.xs, borderRadius: radius.full },
});
