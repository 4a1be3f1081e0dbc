import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InboxDescription } from '@/features/notifications/model/describeInboxItem';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { radius } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';

type Props = { description: InboxDescription };

/** The sender's avatar with the kind as a badge, or the kind's icon alone. */
export function InboxSymbol({ description: { sender, icon, tone } }: Props): ReactNode {
  const { colors, tones } = useTheme();
  if (!sender) return <IconTile icon={icon} tone={tone} size={44} />;
  return (
    <View>
      <PetAvatar species={sender.species} size={44} />
      <View
        style={[
          styles.badge,
          { backgroundColor: tones[tone].graphic, borderColor: colors.background },
        ]}
      >
        <Icon name={icon} size={10} color={colors.onFill} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 22,
    height: 22,
    borderRadius: radius.full,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
