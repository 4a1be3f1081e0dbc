import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { AvatarStack } from '@/shared/ui/AvatarStack';
import { Icon } from '@/shared/ui/Icon';
import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

import { formatSlotTime, type MealSlot } from '../model/mealSlots';

type Props = {
  slot: MealSlot;
  isPast: boolean;
  onToggle: () => void;
  /** Given for the owner only. */
  onOpenOptions?: () => void;
};

/** Below this window width, divided by the font scale, the avatars would make the time wrap. */
const MIN_WIDTH_FOR_AVATARS = 340;

export function MealSlotRow({ slot, isPast, onToggle, onOpenOptions }: Props): ReactNode {
  const { colors, tones } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatars = width / fontScale >= MIN_WIDTH_FOR_AVATARS;
  const { isPicked, isConfirmed, pickCount, pickedBy } = slot;
  const time = formatSlotTime(slot);
  const status = [
    isConfirmed && t('meals.confirmed'),
    isPast ? t('meals.past') : t('meals.pickCount', { count: pickCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  const frameColors = isPicked
    ? { backgroundColor: tones.brand.fill, borderColor: tones.brand.graphic }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Row style={[styles.frame, frameColors]}>
      <Touchable
        role="checkbox"
        label={t('meals.slotLabel', { time, status })}
        aria-checked={isPicked}
        disabled={isPast}
        onPress={onToggle}
        style={[styles.pick, !onOpenOptions && styles.lastControl]}
      >
        <Icon
          name={isPicked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isPicked ? tones.brand.text : colors.textMuted}
        />
        <Column fill>
          <Text variant="label" tone={isPast ? 'neutral' : undefined}>
            {time}
          </Text>
          <Text variant="caption" tone={isConfirmed ? 'success' : 'neutral'}>
            {status}
          </Text>
        </Column>
        {hasAvatars && <AvatarStack avatars={pickedBy} maxCount={3} />}
      </Touchable>
      {onOpenOptions && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('meals.options', { time })}
          onPress={onOpenOptions}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 0, paddingRight: 2, borderRadius: radius.lg, borderWidth: 1 },
  pick: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.sm,
    paddingLeft: space.md,
  },
  lastControl: { paddingRight: space.md },
});
