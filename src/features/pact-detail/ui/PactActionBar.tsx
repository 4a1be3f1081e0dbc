import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { openUndoSheet } from '@/features/pacts/model/checkInSheetStore';
import { getPactPresentation } from '@/features/pacts/model/getPactPresentation';
import { getUndoOffer } from '@/features/pacts/model/getUndoOffer';
import { usePactActionButton } from '@/features/pacts/model/usePactActionButton';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { ActionBar } from '@/shared/ui/ActionBar';
import type { ButtonProps } from '@/shared/ui/Button';

type Props = { pact: Pact; now: Date };

/** Below this width, at the default text size, the primary title wraps. The header also has Invite. */
const MIN_WIDTH_WITH_INVITE = 360;

export function PactActionBar({ pact, now }: Props): ReactNode {
  const { badge, action, secondaryAction } = getPactPresentation(pact, now);
  const getActionButton = usePactActionButton(pact);
  const undoOffer = getUndoOffer(pact, now);
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MIN_WIDTH_WITH_INVITE;
  const hasSecondary = secondaryAction && !(isNarrow && secondaryAction === 'invite');

  function getPrimaryButton(): ButtonProps {
    if (undoOffer) {
      return {
        title: t(`undo.${undoOffer.kind}.statusAction`, { status: badge.text }),
        variant: 'tinted',
        onPress: () => openUndoSheet(pact.id),
      };
    }
    if (!action) return { title: badge.text, icon: badge.icon, isDisabled: true };
    const button = getActionButton(action);
    if (action === 'cancelRequest') return { ...button, variant: 'outlined' };
    if (action !== 'checkIn') return button;
    const title = t('pactDetail.actionWithStatus', { action: button.title, status: badge.text });
    return { ...button, title };
  }

  return (
    <ActionBar
      primary={getPrimaryButton()}
      secondary={hasSecondary ? getActionButton(secondaryAction) : undefined}
    />
  );
}
