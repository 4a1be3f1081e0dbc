import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';

type Props = { hasUnsavedChanges: boolean };

/** Asks before the back button, the back gesture or Android's back discards an edit. */
export function DiscardGuard({ hasUnsavedChanges }: Props): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <ConfirmSheet
      title={t('me.editName.discardTitle')}
      message={t('me.editName.discardMessage')}
      confirmTitle={t('me.editName.discard')}
      cancelTitle={t('me.editName.keepEditing')}
      isDestructive
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
