import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import type { Tone } from '@/shared/theme/tones';
import { AdaptiveRow } from '@/shared/ui/AdaptiveRow';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { Text } from '@/shared/ui/Text';
import { useAnnouncement } from '@/shared/ui/useAnnouncement';

import type { JoinStatus } from '../model/getJoinStatus';

const STATUS_ICONS: Record<Exclude<JoinStatus, 'open'>, { icon: IconName; tone: Tone }> = {
  pending: { icon: 'hourglass', tone: 'warning' },
  approved: { icon: 'checkmark-circle', tone: 'success' },
  member: { icon: 'checkmark-circle', tone: 'success' },
  denied: { icon: 'leaf', tone: 'neutral' },
  full: { icon: 'people', tone: 'neutral' },
  ended: { icon: 'flag', tone: 'neutral' },
};

type Props = { status: Exclude<JoinStatus, 'open'>; ownerName: string };

export function JoinStatusMessage({ status, ownerName }: Props): ReactNode {
  const title = t(`join.status.${status}.title`);
  useAnnouncement(title);
  return (
    <AdaptiveRow accessible leading={<IconTile {...STATUS_ICONS[status]} size={44} />}>
      <Text variant="label">{title}</Text>
      <Text tone="neutral">{t(`join.status.${status}.message`, { name: ownerName })}</Text>
    </AdaptiveRow>
  );
}
