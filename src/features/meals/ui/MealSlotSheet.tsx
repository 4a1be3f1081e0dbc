import type { ReactNode } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import type { Schemas } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatList } from '@/shared/text/formatList';
import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/IconTile';
import { Sheet } from '@/shared/ui/Sheet';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { confirmSlot, removeSlot } from '../api/mealsApi';
import { formatSlotTime, type MealSlot } from '../model/mealSlots';
import { useMealMutation } from '../model/useMealMutation';

type Props = { recap: Schemas['Recap']; slot: MealSlot; isPast: boolean; onClose: () => void };

/** Where the owner confirms or removes a slot. */
export function MealSlotSheet({ recap, slot, isPast, onClose }: Props): ReactNode {
  const userId = useUserId();
  const confirmation = useMealMutation(recap, confirmSlot);
  const removal = useMealMutation(recap, removeSlot);
  const canConfirm = !slot.isConfirmed && !isPast;
  const names = slot.pickedBy.map(({ id, displayName }) =>
    id === userId ? t('recap.you') : displayName,
  );
  const sentences = [
    names.length > 0 && t('meals.sheet.pickedBy', { names: formatList(names) }),
    canConfirm && t('meals.sheet.confirmMessage'),
    t(slot.isConfirmed ? 'meals.sheet.confirmedMessage' : 'meals.sheet.removeMessage'),
  ];

  return (
    <Sheet
      title={formatSlotTime(slot)}
      subtitle={t('meals.pickCount', { count: slot.pickCount })}
      accessory={<IconTile icon="restaurant" size={48} />}
      onClose={onClose}
    >
      <Text variant="paragraph" tone="neutral">
        {sentences.filter(Boolean).join(' ')}
      </Text>
      <Column gap="sm">
        {canConfirm && (
          <Button
            title={t('meals.sheet.confirm')}
            isLoading={confirmation.isPending}
            isDisabled={removal.isPending}
            onPress={() => confirmation.mutate(slot.id, { onSuccess: onClose })}
          />
        )}
        <Button
          title={t('meals.sheet.remove')}
          variant="outlined"
          icon="trash-outline"
          isLoading={removal.isPending}
          isDisabled={confirmation.isPending}
          onPress={() => removal.mutate(slot.id, { onSuccess: onClose })}
        />
      </Column>
    </Sheet>
  );
}
