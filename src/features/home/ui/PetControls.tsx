import { router, type Href } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import {
  isChatWaiting,
  isGiftWaiting,
  isPostcardWaiting,
  type PetSummary,
} from '@/features/pet/model/petSummary';
import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { Icon, type IconName } from '@/shared/ui/Icon';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type SceneButtonProps = {
  icon: IconName;
  label: string;
  href: Href;
  position: ViewStyle;
  title?: string;
  hasDot?: boolean;
};

function SceneButton({ icon, label, href, position, title, hasDot }: SceneButtonProps): ReactNode {
  const { colors, tones } = useTheme();
  const accentColor = tones.brand.graphic;
  return (
    <Touchable label={label} onPress={() => router.push(href)} style={[styles.target, position]}>
      <View
        style={[
          styles.face,
          title !== undefined && styles.titled,
          { backgroundColor: colors.surface, borderColor: colors.borderStrong },
        ]}
      >
        <Icon name={icon} size={18} color={title ? accentColor : colors.text} />
        {title !== undefined && (
          <Text variant="captionStrong" maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        )}
      </View>
      {hasDot && (
        <View style={[styles.dot, { backgroundColor: accentColor, borderColor: colors.surface }]} />
      )}
    </Touchable>
  );
}

type Props = { pet: PetSummary; petName: string; now: Date };

/** The buttons in the corners of Home's scene. */
export const PetControls = memo(function PetControls({ pet, petName, now }: Props): ReactNode {
  const hasNewChat = isChatWaiting(pet, now);
  return (
    <>
      <SceneButton
        icon="chatbubble-ellipses-outline"
        label={t(hasNewChat ? 'pet.controls.chatWaiting' : 'pet.controls.chat', { pet: petName })}
        href="/pet/chat"
        position={styles.chat}
        hasDot={hasNewChat}
      />
      <SceneButton
        icon="paw-outline"
        label={t('pet.controls.page', { pet: petName })}
        href="/pet"
        position={styles.page}
      />
      {isPostcardWaiting(pet, now) && (
        <SceneButton
          icon="mail"
          title={t('pet.controls.postcard')}
          label={t('pet.controls.postcardLabel')}
          href="/pet/postcard"
          position={styles.postcard}
        />
      )}
      {isGiftWaiting(pet, now) && (
        <SceneButton
          icon="gift"
          title={t('pet.controls.gift')}
          label={t('pet.controls.giftLabel')}
          href="/pet/gift"
          position={styles.gift}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  // The padding extends the 36-point face to a 44-point target.
  target: { position: 'absolute', padding: space.xs },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: 36,
    height: 36,
    borderWidth: 1,
    borderRadius: radius.full,
  },
  titled: { paddingHorizontal: 10 },
  dot: {
    position: 'absolute',
    top: 2,
    right: 2,
    width: 13,
    height: 13,
    borderWidth: 2,
    borderRadius: radius.full,
  },
  chat: { top: space.sm, right: space.sm },
  page: { top: 52, right: space.sm },
  postcard: { bottom: space.sm, left: space.sm },
  gift: { bottom: space.sm, right: space.sm },
});
