import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import { Column } from '@/shared/ui/Stack';

import type { Invite } from '../api/joinApi';
import type { JoinStatus } from '../model/getJoinStatus';
import type { JoinRequestControls } from '../model/useJoinRequest';

type Props = { invite: Invite; controls: JoinRequestControls; children: ReactNode };

/** `children`, above the one action that follows from the viewer's status. */
export function JoinPanel({ invite, controls, children }: Props): ReactNode {
  const { status, isUnsaved, sendRequest, cancelRequest } = controls;
  const openPact = {
    title: t('join.openPact'),
    onPress: () => router.replace(`/pact/${invite.pactId}`),
  };
  const startPact = { title: t('join.startOwn'), onPress: () => router.replace('/new-pact') };
  const buttons: Record<JoinStatus, ButtonProps> = {
    open: { title: t('join.agree'), onPress: sendRequest },
    pending: {
      title: t('pacts.action.cancelRequest'),
      variant: 'outlined',
      onPress: cancelRequest,
    },
    denied: { title: t('join.askAgain'), variant: 'outlined', onPress: sendRequest },
    approved: openPact,
    member: openPact,
    full: startPact,
    ended: startPact,
  };
  return (
    <BottomPanel>
      <Column gap="md">
        {children}
        <Button {...buttons[status]} isDisabled={isUnsaved} />
      </Column>
    </BottomPanel>
  );
}
