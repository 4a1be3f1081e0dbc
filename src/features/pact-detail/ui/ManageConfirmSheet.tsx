import type { ReactNode } from 'react';

import type { Pact } from '@/shared/api/types';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';

import { describeManageAction, type ManageAction } from '../model/manageAction';
import { useManageAction } from '../model/useManageAction';

type Props = { pact: Pact; action: ManageAction; onClose: () => void };

const DESTRUCTIVE_KINDS: ManageAction['kind'][] = ['leave', 'remove', 'end'];

export function ManageConfirmSheet({ pact, action, onClose }: Props): ReactNode {
  const { mutate, isPending } = useManageAction(pact, action);
  const { title, message, confirmTitle } = describeManageAction(action, pact);
  return (
    <ConfirmSheet
      title={title}
      message={message}
      confirmTitle={confirmTitle}
      isDestructive={DESTRUCTIVE_KINDS.includes(action.kind)}
      isLoading={isPending}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
