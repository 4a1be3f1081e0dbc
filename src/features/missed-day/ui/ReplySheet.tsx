import { useState, type ReactNode } from 'react';

import { CheerSheet } from '@/features/cheers/ui/CheerSheet';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';

import type { ReplyTarget } from '../model/getReplyTargets';

type Props = { targets: readonly ReplyTarget[]; onClose: () => void };

/** The cheer sheet, preceded by a choice of friend when there are several. */
export function ReplySheet({ targets, onClose }: Props): ReactNode {
  const [chosen, setChosen] = useState(targets.length === 1 ? targets[0] : undefined);
  if (chosen) return <CheerSheet isReply target={chosen.target} onClose={onClose} />;
  return (
    <Sheet title={t('missedDay.replyTitle')} subtitle={t('feed.reply.subtitle')} onClose={onClose}>
      <RowGroup>
        {targets.map((target) => (
          <ListRow
            key={target.person.id}
            leading={<PetAvatar species={target.person.species} size={40} />}
            title={target.person.displayName}
            onPress={() => setChosen(target)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
