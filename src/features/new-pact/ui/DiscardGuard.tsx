import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';

type Props = { isActive: boolean };

/** Asks before the close button, Android's back button or a swipe removes the screen. */
export function DiscardGuard({ isActive }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      {...t('newPact.discard', { returnObjects: true })}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
