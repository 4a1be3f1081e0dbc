import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { PetAvatar } from '../art/pet/PetAvatar';
import type { Species } from '../art/pet/types';
import { space } from '../theme/metrics';
import { useIsTextLarge } from '../theme/useIsTextLarge';
import { useTheme } from '../theme/useTheme';
import { Icon } from './Icon';
import { Seal } from './Seal';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  species: Species;
  caption: string;
  text: string;
  seal: string;
  /** Makes the message a button that opens its menu. */
  menu?: { hint: string; onOpen: () => void };
};

/** An incoming message with its sender's avatar, a caption that names them, and their seal. */
export function MessageCard({ species, caption, text, seal, menu }: Props): ReactNode {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const sealImage = <Seal emoji={seal} size={36} />;
  const message = (
    <Row accessible={!menu} style={styles.message}>
      <PetAvatar species={species} size={40} />
      <Row
        fill
        gap="md"
        style={[styles.bubble, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <Column fill gap="xs">
          <Row>
            <Text variant="captionStrong" tone="neutral" style={styles.caption}>
              {caption}
            </Text>
            {menu && <Icon name="ellipsis-horizontal" size={16} />}
          </Row>
          <Text variant="paragraph">{text}</Text>
          {isTextLarge && sealImage}
        </Column>
        {!isTextLarge && sealImage}
      </Row>
    </Row>
  );
  if (!menu) return message;
  return (
    <Touchable
      label={`${caption}, ${text} ${seal}`}
      accessibilityHint={menu.hint}
      onPress={menu.onOpen}
    >
      {message}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end' },
  caption: { flexShrink: 1 },
  bubble: {
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderWidth: 1,
    borderRadius: 18,
    borderBottomLeftRadius: 4,
  },
});
