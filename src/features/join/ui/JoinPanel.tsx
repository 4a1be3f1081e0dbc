import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import type { Tone } from '@/shared/theme/tones';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { Invite } from '../api/joinApi';
import type { JoinStatus } from '../model/getJoinStatus';
import type { JoinRequestControls } from '../model/useJoinRequest';

const STATUS_ICONS: Record<Exclude<JoinStatus, 'open'>, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'hourglass', tone: 'warning' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  member: { icon: 'checkmark-circle', tone: 'success' },
  denied: { icon: 'leaf', tone: 'neutral' },
  full: { icon: 'people', tone: 'neutral' },
  ended: { icon: 'flag', tone: 'neutral' },
};

type Props = { invite: Invite; controls: JoinRequestControls };

/** The viewer's standing with the pact, and the one action that follows from it. */
export function JoinPanel({ invite, controls }: Props): ReactNode {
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
        {status !== 'open' && (
          <Row gap="md" aria-live="polite">
            <IconTile {...STATUS_ICONS[status]} size={44} />
            <Column fill>
              <Text variant="label">{t(`join.status.${status}.title`)}</Text>
              <Text tone="neutral">
                {t(`join.status.${status}.message`, { name: invite.ownerName })}
              </Text>
            </Column>
          </Row>
        )}
        <Button {...buttons[status]} isDisabled={isUnsaved} />
      </Column>
    </BottomPanel>
  );
}
