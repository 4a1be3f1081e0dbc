import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PetAvatar } from '../art/pet/PetAvatar';
import type { Species } from '../art/pet/types';
import { radius } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

type Props = {
  avatars: readonly { id: string; species: Species; isMuted?: boolean }[];
  maxCount?: number;
};

const SIZE = 24;
const OVERLAP = 8;

/** Overlapping avatars. They are decorative: the text beside them carries the information. */
export function AvatarStack({ avatars, maxCount = 4 }: Props): ReactNode {
  const { colors } = useTheme();
  const visibleAvatars = avatars.length > maxCount ? avatars.slice(0, maxCount - 1) : avatars;
  const hiddenCount = avatars.length - visibleAvatars.length;
  const ringStyle = [styles.ring, { borderColor: colors.surface, backgroundColor: colors.surface }];
  return (
    <View aria-hidden style={styles.stack}>
      {visibleAvatars.map(({ id, species, isMuted }) => (
        <View key={id} style={ringStyle}>
          <PetAvatar species={species} size={SIZE} isMuted={isMuted} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View style={[ringStyle, styles.count, { backgroundColor: colors.mutedFill }]}>
          <Text variant="captionStrong" tone="neutral" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', paddingRight: OVERLAP },
  ring: { marginRight: -OVERLAP, borderWidth: 1.5, borderRadius: radius.full },
  count: {
    minWidth: SIZE + 3,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
