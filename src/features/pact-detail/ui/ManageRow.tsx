import type { ReactNode } from 'react';

import { t } from '@/shared/i18n/i18n';
import type { Tone } from '@/shared/theme/tones';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

const TILES = {
  invite: { icon: 'person-add', tone: 'brand' },
  rounds: { icon: 'trophy', tone: 'warning' },
  startRound: { icon: 'flag', tone: 'success' },
  rotateCode: { icon: 'refresh', tone: 'info' },
  newOwner: { icon: 'key', tone: 'violet' },
  transfer: { icon: 'key', tone: 'violet' },
  archive: { icon: 'archive', tone: 'neutral' },
  remove: { icon: 'person-remove', tone: 'danger' },
  end: { icon: 'stop-circle', tone: 'danger' },
  leave: { icon: 'exit', tone: 'danger' },
} as const satisfies Record<string, { icon: IconName; tone: Tone }>;

type Props = { name: keyof typeof TILES; onPress: () => void };

export function ManageRow({ name, onPress }: Props): ReactNode {
  return (
    <ListRow
      leading={<IconTile {...TILES[name]} />}
      title={t(`managePact.${name}.action`)}
      caption={t(`managePact.${name}.caption`)}
      isDestructive={TILES[name].tone === 'danger'}
      onPress={onPress}
    />
  );
}
