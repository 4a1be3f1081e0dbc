import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MoreButton } from '@/features/feed/ui/MoreButton';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Cheer } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { getPersonName } from '@/shared/text/getPersonName';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { EmphasisText } from '@/shared/ui/EmphasisText';
import { Row } from '@/shared/ui/Stack';

type Props = { cheer: Cheer; onOpenMenu: () => void };

export function CheerMessage({ cheer: { from, seal, text }, onOpenMenu }: Props): ReactNode {
  const { colors } = useTheme();
  const userId = useUserId();
  const name = getPersonName(from, userId);
  return (
    <Row>
      <Row fill accessible style={styles.message}>
        <PetAvatar species={from.species} size={24} />
        <View style={[styles.bubble, { backgroundColor: colors.mutedFill }]}>
          <EmphasisText text={t('feed.cheers.line', { name, text, seal })} emphasis={name} />
        </View>
      </Row>
      {from.id !== userId && (
        <MoreButton label={t('feed.menu.cheer', { name })} onPress={onOpenMenu} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', marginVertical: 3 },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg,
    borderBottomLeftRadius: 4,
  },
});
