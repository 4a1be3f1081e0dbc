import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PetAvatar } from '../art/pet/PetAvatar';
import type { Species } from '../art/pet/types';
import { space } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Seal } from './Seal';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = { species: Species; caption: string; text: string; seal: string };

/** An incoming message with its sender's avatar, a caption that names them, and their seal. */
export function MessageCard({ species, caption, text, seal }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row accessible style={styles.message}>
      <PetAvatar species={species} size={40} />
      <Row
        fill
        gap="md"
        style={[styles.bubble, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Column fill gap="xs">
          <Text variant="captionStrong" tone="neutral">
            {caption}
          </Text>
          <Text variant="paragraph">{text}</Text>
        </Column>
        <Seal emoji={seal} size={36} />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end' },
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: 18,
    borderBottomLeftRadius: 4,
  },
});
