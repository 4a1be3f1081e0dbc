import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from './ConfirmSheet';

type Props = {
  hasUnsavedChanges: boolean;
  title: string;
  message: string;
  confirmTitle: string;
  cancelTitle: string;
};

/** Asks before the back button, the back gesture or Android's back discards an edit. */
export function DiscardGuard({ hasUnsavedChanges, ...texts }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      {...texts}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
