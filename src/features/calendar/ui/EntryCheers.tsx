import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isApplause, summarizeApplause } from '@/features/cheers/model/applause';
import { CheerMessage } from '@/features/cheers/ui/CheerMessage';
import type { Cheer } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { formatList } from '@/shared/text/formatList';
import { space } from '@/shared/theme/metrics';
import { AvatarStack } from '@/shared/ui/AvatarStack';
import { Button } from '@/shared/ui/Button';
import { Pill } from '@/shared/ui/Pill';
import { Row } from '@/shared/ui/Stack';

const COLLAPSED_MESSAGE_COUNT = 3;

type Props = { cheers: readonly Cheer[]; onOpenMenu: (cheer: Cheer) => void };

/** The words and the applause that friends left on one pact's day. */
export function EntryCheers({ cheers, onOpenMenu }: Props): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const messages = cheers.filter((cheer) => !isApplause(cheer));
  const visibleMessages = isExpanded ? messages : messages.slice(0, COLLAPSED_MESSAGE_COUNT);
  const { applauders, text } = summarizeApplause(cheers);
  const names = formatList(applauders.map(({ displayName }) => displayName));
  return (
    <>
      {visibleMessages.map((cheer) => (
        <CheerMessage key={cheer.id} cheer={cheer} onOpenMenu={() => onOpenMenu(cheer)} />
      ))}
      {visibleMessages.length < messages.length && (
        <Button
          title={t('calendar.showAllWords', { count: messages.length })}
          variant="plain"
          size="medium"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {applauders.length > 0 && (
        <Row
          accessible
          role="img"
          aria-label={t('calendar.applause', { names })}
          style={styles.applause}
        >
          <AvatarStack avatars={applauders} />
          <Pill text={text} tone="brand" />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  applause: { marginVertical: space.xs },
});
