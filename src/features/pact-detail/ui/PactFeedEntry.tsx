import type { ReactNode } from 'react';

import { VoteLabel } from '@/features/challenges/ui/VoteLabel';
import { CheckInCheers } from '@/features/cheers/ui/CheckInCheers';
import { PillButton } from '@/features/feed/ui/PillButton';
import type { FeedEntryRow } from '@/features/feed/model/buildFeedRows';
import { getEntryContext } from '@/features/feed/model/describeFeedEntry';
import { FeedEntry } from '@/features/feed/ui/FeedEntry';
import { MoreButton } from '@/features/feed/ui/MoreButton';
import { openUndoSheet } from '@/features/pacts/model/checkInSheetStore';
import { getUndoOffer } from '@/features/pacts/model/getUndoOffer';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Pact, PactDetail } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';

import type { SetDetailSheet } from '../model/DetailSheet';
import { canCheerPerson } from '../model/pactPredicates';

type Props = {
  row: FeedEntryRow;
  pact: Pact;
  detail: PactDetail | undefined;
  now: Date;
  onOpenSheet: SetDetailSheet;
};

export function PactFeedEntry({ row, pact, detail, now, onOpenSheet }: Props): ReactNode {
  const userId = useUserId();
  const { item, isFirst, isUnsent } = row;
  const { checkIn, person, challenge } = item;
  const menuButton = person.id !== userId && (
    <MoreButton
      label={t('feed.menu.checkIn', { name: person.displayName })}
      onPress={() => onOpenSheet({ kind: 'checkInMenu', item })}
    />
  );
  const undoOffer = getUndoOffer(pact, now);
  // A check-in that survived a vote is valid again, but stays final.
  const undoButton = undoOffer?.checkIn.id === checkIn.id && challenge === null && (
    <PillButton
      icon="arrow-undo-outline"
      text={t(`undo.${undoOffer.kind}.action`)}
      label={t(`undo.${undoOffer.kind}.longAction`)}
      onPress={() => openUndoSheet(pact.id)}
    />
  );

  return (
    <FeedEntry
      checkIn={checkIn}
      person={person}
      habit={pact.terms.habit}
      context={detail && getEntryContext(detail, checkIn)}
      isFirst={isFirst}
      isUnsent={isUnsent}
    >
      {challenge && <VoteLabel challenge={challenge} />}
      <CheckInCheers
        item={item}
        canCheer={canCheerPerson(pact, person, userId)}
        menuButton={undoButton || menuButton}
        onWriteCheer={(target) => onOpenSheet({ kind: 'cheer', target })}
        onOpenCheerMenu={(cheer) => onOpenSheet({ kind: 'cheerMenu', cheer })}
      />
    </FeedEntry>
  );
}
