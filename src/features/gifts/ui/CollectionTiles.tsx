import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schemas } from '@/shared/api/types';
import { Decoration } from '@/shared/art/decorations/Decoration';
import { PawMark } from '@/shared/art/PawMark';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon } from '@/shared/ui/Icon';
import { Seal } from '@/shared/ui/Seal';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

const ART_SIZE = 52;

function TileName({ name }: { name: string }): ReactNode {
  return (
    <Text variant="caption" align="center">
      {name}
    </Text>
  );
}

/** A gift that is still to come. Without a decoration it stands for a seal. */
export function LockedTile({ decoration }: { decoration?: Schemas['Decoration'] }): ReactNode {
  const { colors } = useTheme();
  const fill = { backgroundColor: colors.mutedFill, borderColor: colors.mutedFill };
  return (
    <View accessible role="img" aria-label={t('gifts.collection.locked')} style={styles.tile}>
      <View style={[decoration ? styles.frame : styles.disc, fill]}>
        {decoration ? (
          <Decoration
            decoration={decoration}
            size={ART_SIZE}
            silhouetteColor={colors.borderStrong}
          />
        ) : (
          <PawMark size={26} color={colors.borderStrong} />
        )}
      </View>
    </View>
  );
}

export function SealTile({ seal }: { seal: Schemas['GiftSeal'] }): ReactNode {
  return (
    <View accessible style={styles.tile}>
      <Seal emoji={seal} size={ART_SIZE} />
      <TileName name={t(`gifts.seals.${seal}`)} />
    </View>
  );
}

type DecorationTileProps = {
  decoration: Schemas['Decoration'];
  isShown: boolean;
  onPress: () => void;
};

export function DecorationTile({ decoration, isShown, onPress }: DecorationTileProps): ReactNode {
  const { colors, tones } = useTheme();
  const name = t(`gifts.decorations.${decoration}`);
  const fill = isShown
    ? { backgroundColor: tones.brand.fill, borderColor: tones.brand.graphic }
    : { backgroundColor: colors.surface, borderColor: colors.borderStrong };
  return (
    <Touchable
      role="switch"
      label={name}
      aria-checked={isShown}
      onPress={onPress}
      style={styles.tile}
    >
      <View style={[styles.frame, fill]}>
        <Decoration decoration={decoration} size={ART_SIZE} />
        <View style={styles.mark}>
          <Icon
            name={isShown ? 'checkmark-circle' : 'ellipse-outline'}
            size={18}
            color={isShown ? tones.brand.graphic : colors.textMuted}
          />
        </View>
      </View>
      <TileName name={name} />
    </Touchable>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: space.xs, paddingBottom: space.xs },
  frame: {
    ...centered,
    alignSelf: 'stretch',
    height: 80,
    borderWidth: 1.5,
    borderRadius: radius.lg,
  },
  disc: { ...centered, width: ART_SIZE, height: ART_SIZE, borderRadius: radius.full },
  mark: { position: 'absolute', top: 3, right: 3 },
});
