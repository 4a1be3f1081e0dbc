import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getPersonName } from '@/features/feed/model/getPersonName';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Cheer } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { EmphasisText } from '@/shared/ui/EmphasisText';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = { cheer: Cheer };

export function CheerMessage({ cheer: { from, seal, text } }: Props): ReactNode {
  const { colors } = useTheme();
  const name = getPersonName(from, useUserId());
  return (
    <Row accessible style={styles.message}>
      <PetAvatar species={from.species} size={24} />
      <Row style={[styles.bubble, { backgroundColor: colors.mutedFill }]}>
        <EmphasisText
          text={t('feed.cheers.line', { name, text })}
          emphasis={name}
          style={styles.text}
        />
        <Text>{seal}</Text>
      </Row>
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
  text: { flexShrink: 1 },
});
