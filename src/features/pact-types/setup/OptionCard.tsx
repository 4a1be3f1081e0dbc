import type { ReactNode } from 'react';

import type { Tone } from '@/shared/theme/tones';
import { Card } from '@/shared/ui/Card';
import type { IconName } from '@/shared/ui/Icon';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';

type Props = { icon: IconName; tone?: Tone; title: string; caption: string; onPress: () => void };

/** One of a few answers, chosen with a single tap. */
export function OptionCard({ icon, tone, ...rowProps }: Props): ReactNode {
  return (
    <Card isFlush>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
    </Card>
  );
}
