import { memo, type ReactNode } from 'react';

import { VoteLabel } from '@/features/challenges/ui/VoteLabel';
import { CheckInCheers } from '@/features/cheers/ui/CheckInCheers';
import { FeedEntry } from '@/features/feed/ui/FeedEntry';
import { MoreButton } from '@/features/feed/ui/MoreButton';
import { PillButton } from '@/features/feed/ui/PillButton';
import { openUndoSheet } from '@/features/pacts/model/checkInSheetStore';
import { useUserId } from '@/features/session/model/sessionStore';
import { t } from '@/shared/i18n/i18n';

import type { SetDetailSheet } from '../model/DetailSheet';
import type { FeedEntryState } from '../model/getFeedEntryState';

type Props = FeedEntryState & { onOpenSheet: SetDetailSheet };

/** Memoized, so that a friend's check-in renders its own row and not the whole feed. */
export const PactFeedEntry = memo(function PactFeedEntry(props: Props): ReactNode {
  const { item, canCheer, undoKind, onOpenSheet, ...entryProps } = props;
  const userId = useUserId();
  const { checkIn, person, challenge } = item;
  const menuButton = person.id !== userId && (
    <MoreButton
      label={t('feed.menu.checkIn', { name: person.displayName })}
      onPress={() => onOpenSheet({ kind: 'checkInMenu', item })}
    />
  );
  const undoButton = undoKind && (
    <PillButton
      icon="arrow-undo-outline"
      text={t(`undo.${undoKind}.action`)}
      label={t(`undo.${undoKind}.longAction`)}
      onPress={() => openUndoSheet(checkIn.pactId)}
    />
  );

  return (
    <FeedEntry checkIn={checkIn} person={person} {...entryProps}>
      {challenge && <VoteLabel challenge={challenge} />}
      <CheckInCheers
        item={item}
        canCheer={canCheer}
        undoButton={undoButton}
        menuButton={menuButton}
        onWriteCheer={(target) => onOpenSheet({ kind: 'cheer', target })}
        onOpenCheerMenu={(cheer) => onOpenSheet({ kind: 'cheerMenu', cheer })}
      />
    </FeedEntry>
  );
});
