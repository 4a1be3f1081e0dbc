import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { User } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { formatDate } from '@/shared/time/format';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { user: User };

export function ProfileCard({ user }: Props): ReactNode {
  const { colors, gradients } = useTheme();
  const avatar = (
    <View style={[styles.avatarRing, { backgroundColor: colors.surface }]}>
      <PetAvatar species={user.pet?.species ?? null} size={72} />
    </View>
  );
  return (
    <LinearGradient
      colors={gradients.hero}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <AdaptiveRow accessible gap="lg" leading={avatar}>
        <Column gap="xs">
          <Text variant="title">{user.displayName}</Text>
          <Text numberOfLines={1} ellipsizeMode="middle">
            {user.email ?? t('me.appleAccount')}
          </Text>
          <Text variant="caption" tone="neutral">
            {t('me.memberSince', { month: formatDate(user.createdAt, 'MMMM yyyy') })}
          </Text>
        </Column>
      </AdaptiveRow>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.lg, borderRadius: radius.lg },
  avatarRing: { padding: space.xs, borderRadius: radius.full },
});
