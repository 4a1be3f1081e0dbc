import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { addCheerToItem } from '@/features/feed/model/feedUpdates';
import { PillButton } from '@/features/feed/ui/PillButton';
import { useUserId } from '@/features/session/model/sessionStore';
import type { Cheer, FeedItem } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatList } from '@/shared/text/formatList';
import { space } from '@/shared/theme/metrics';
import { AvatarStack } from '@/shared/ui/AvatarStack';
import { Pill } from '@/shared/ui/Pill';
import { Row } from '@/shared/ui/Stack';

import { APPLAUSE_SEAL, isApplause, summarizeApplause } from '../model/applause';
import { toCheerTarget, type CheerTarget } from '../model/cheerTarget';
import { usePendingCheers, useSendCheer } from '../model/useSendCheer';
import { CheerMessage } from './CheerMessage';

type Props = {
  item: FeedItem;
  canCheer: boolean;
  /** Takes the position of the cheer buttons on the viewer's own check-in. */
  undoButton: ReactNode;
  /** Drawn at the end of the row of buttons. */
  menuButton: ReactNode;
  onWriteCheer: (target: CheerTarget) => void;
  onOpenCheerMenu: (cheer: Cheer) => void;
};

const COLLAPSED_MESSAGE_COUNT = 3;

/** The applause, the cheer buttons and the friends' words under one check-in. */
export function CheckInCheers({
  item,
  canCheer,
  undoButton,
  menuButton,
  onWriteCheer,
  onOpenCheerMenu,
}: Props): ReactNode {
  const userId = useUserId();
  const sendCheer = useSendCheer();
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [item.checkIn.id]);
  const { cheers } = usePendingCheers().reduce(addCheerToItem, item);

  const name = item.person.displayName;
  const { applauders, text: applauseText } = summarizeApplause(cheers);
  const hasApplauded = applauders.some(({ id }) => id === userId);
  const messages = cheers.filter((cheer) => !isApplause(cheer));
  const visibleMessages = isExpanded ? messages : messages.slice(-COLLAPSED_MESSAGE_COUNT);
  const showAllTitle = t('feed.cheers.showAll', { count: messages.length });

  return (
    <>
      <Row>
        <Row fill wrap style={styles.buttons}>
          {undoButton}
          {canCheer && (
            <>
              <PillButton
                text={applauseText}
                label={t(hasApplauded ? 'feed.cheers.applauded' : 'feed.cheers.applaud', { name })}
                isDone={hasApplauded}
                onPress={() => sendCheer(toCheerTarget(item), { seal: APPLAUSE_SEAL, text: '' })}
              />
              <PillButton
                icon="chatbubble-outline"
                text={t('feed.cheers.action')}
                label={t('feed.cheers.title', { name })}
                onPress={() => onWriteCheer(toCheerTarget(item))}
              />
            </>
          )}
          {applauders.length > 0 && (
            <Row
              accessible
              role="img"
              aria-label={t('feed.cheers.applause', {
                names: formatList(applauders.map(({ displayName }) => displayName)),
              })}
              style={styles.applauders}
            >
              {!canCheer && <Pill text={applauseText} tone="brand" />}
              <AvatarStack avatars={applauders} />
            </Row>
          )}
        </Row>
        {menuButton}
      </Row>
      {visibleMessages.length < messages.length && (
        <Row>
          <PillButton
            text={showAllTitle}
            label={showAllTitle}
            onPress={() => setIsExpanded(true)}
          />
        </Row>
      )}
      {visibleMessages.map((cheer) => (
        <CheerMessage key={cheer.id} cheer={cheer} onOpenMenu={() => onOpenCheerMenu(cheer)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { rowGap: 0 },
  applauders: { paddingVertical: space.xs },
});
