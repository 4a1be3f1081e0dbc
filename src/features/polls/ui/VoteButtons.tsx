import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { Button } from '@/shared/ui/Button';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';
import { Row } from '@/shared/ui/Stack';

import { getChoiceName, getPollKind, type Poll, type VoteChoice } from '../model/poll';
import { useCastVote } from '../model/useCastVote';

type Props = {
  poll: Poll;
  /** For a row of a list: smaller buttons, whose labels name the person. */
  isCompact?: boolean;
};

const CHOICES = [
  { choice: 'yes', icon: 'checkmark' },
  { choice: 'no', icon: 'close' },
] as const;

/** Both buttons have one style, so that the screen favours neither choice. */
export function VoteButtons({ poll, isCompact = false }: Props): ReactNode {
  const sendVote = useCastVote(poll);
  const [selectedChoice, setSelectedChoice] = useState<VoteChoice | null>(null);
  const isTextLarge = useIsTextLarge();
  const name = poll.person.displayName;

  function confirmChoice(choice: VoteChoice): void {
    setSelectedChoice(null);
    sendVote(choice);
  }

  return (
    <Row gap="md">
      {CHOICES.map(({ choice, icon }) => {
        const title = getChoiceName(poll, choice);
        return (
          <Button
            key={choice}
            title={title}
            label={isCompact ? t('votes.rowChoice', { choice: title, name }) : title}
            icon={isTextLarge ? undefined : icon}
            size={isCompact ? 'medium' : 'large'}
            variant={isCompact ? 'outlined' : 'filled'}
            onPress={() => setSelectedChoice(choice)}
            style={styles.button}
          />
        );
      })}
      {selectedChoice && (
        <ConfirmSheet
          title={t('votes.confirm.title', { choice: getChoiceName(poll, selectedChoice) })}
          message={t(`votes.${getPollKind(poll)}.consequences.${selectedChoice}`, { name })}
          confirmTitle={t('votes.confirm.action', { choice: getChoiceName(poll, selectedChoice) })}
          onConfirm={() => confirmChoice(selectedChoice)}
          onClose={() => setSelectedChoice(null)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
