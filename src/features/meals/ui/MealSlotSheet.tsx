import type { ReactNode } from 'react';

import { useUserId } from '@/features/session/model/sessionStore';
import { t } from '@/shared/i18n/i18n';
import { formatList } from '@/shared/text/formatList';
import { Button } from '@/shared/ui/Button';
import { IconTile } from '@/shared/ui/IconTile';
import { Sheet } from '@/shared/ui/Sheet';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { MealChange } from '../api/mealsApi';
import { formatSlotTime, type MealSlot } from '../model/mealSlots';

type Props = {
  slot: MealSlot;
  isPast: boolean;
  onChange: (change: MealChange) => void;
  onClose: () => void;
};

/** Where the owner confirms or removes a slot. */
export function MealSlotSheet({ slot, isPast, onChange, onClose }: Props): ReactNode {
  const userId = useUserId();
  const canConfirm = !slot.isConfirmed && !isPast;
  const names = slot.pickedBy.map(({ id, displayName }) =>
    id === userId ? t('recap.you') : displayName,
  );
  const sentences = [
    names.length > 0 && t('meals.sheet.pickedBy', { names: formatList(names) }),
    canConfirm && t('meals.sheet.confirmMessage'),
    t(slot.isConfirmed ? 'meals.sheet.confirmedMessage' : 'meals.sheet.removeMessage'),
  ];

  function submitChange(kind: 'confirm' | 'remove'): void {
    onClose();
    onChange({ kind, slotId: slot.id });
  }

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
          <Button title={t('meals.sheet.confirm')} onPress={() => submitChange('confirm')} />
        )}
        <Button
          title={t('meals.sheet.remove')}
          variant="outlined"
          icon="trash-outline"
          onPress={() => submitChange('remove')}
        />
      </Column>
    </Sheet>
  );
}
