import type { ReactNode } from 'react';

import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { EmptyState } from '@/shared/ui/EmptyState';

import { getOpenPactButton } from '../model/getOpenPactButton';

type Props = { pact: Pact };

/** For a member whom a link has led to one of the owner's screens. */
export function OwnerOnlyState({ pact }: Props): ReactNode {
  return (
    <EmptyState
      illustration="lock"
      title={t('pactDetail.ownerOnly.title', { name: pact.owner.displayName })}
      message={t('pactDetail.ownerOnly.message')}
      action={getOpenPactButton(pact.id)}
    />
  );
}
