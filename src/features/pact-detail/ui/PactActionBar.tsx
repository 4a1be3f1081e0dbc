import type { ReactNode } from 'react';

import { getPactPresentation } from '@/features/pacts/model/getPactPresentation';
import { usePactActionButton } from '@/features/pacts/model/usePactActionButton';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { ActionBar } from '@/shared/ui/ActionBar';
import type { ButtonProps } from '@/shared/ui/Button';

type Props = { pact: Pact; now: Date };

export function PactActionBar({ pact, now }: Props): ReactNode {
  const { badge, action, secondaryAction } = getPactPresentation(pact, now);
  const getActionButton = usePactActionButton(pact);

  function getPrimaryButton(): ButtonProps {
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
      secondary={secondaryAction ? getActionButton(secondaryAction) : undefined}
    />
  );
}
