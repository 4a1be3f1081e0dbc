import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { Button } from '@/shared/ui/Button';
import { ConfirmSheet } from '@/shared/ui/ConfirmSheet';
import { Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import type { ChoiceTexts, VoteChoice } from '../model/poll';

type Props = {
  choiceNames: ChoiceTexts;
  /** What each choice means, shown before the vote is cast. */
  consequences: ChoiceTexts;
  /** The choice that is being sent. */
  pendingChoice: VoteChoice | null;
  onVote: (choice: VoteChoice) => void;
};

const CHOICES = [
  { choice: 'yes', icon: 'checkmark' },
  { choice: 'no', icon: 'close' },
] as const;

/** Both buttons have one style, so that the screen favours neither choice. */
export function VoteButtons({
  choiceNames,
  consequences,
  pendingChoice,
  onVote,
}: Props): ReactNode {
  const [selectedChoice, setSelectedChoice] = useState<VoteChoice | null>(null);

  function confirmChoice(choice: VoteChoice): void {
    setSelectedChoice(null);
    onVote(choice);
  }

  return (
    <BottomPanel>
      <Text variant="caption" tone="neutral" align="center">
        {t('votes.final')}
      </Text>
      <Row gap="md">
        {CHOICES.map(({ choice, icon }) => (
          <Button
            key={choice}
            title={choiceNames[choice]}
            icon={icon}
            isLoading={pendingChoice === choice}
            isDisabled={pendingChoice !== null && pendingChoice !== choice}
            onPress={() => setSelectedChoice(choice)}
            style={styles.button}
          />
        ))}
      </Row>
      {selectedChoice && (
        <ConfirmSheet
          title={t('votes.confirm.title', { choice: choiceNames[selectedChoice] })}
          message={consequences[selectedChoice]}
          confirmTitle={t('votes.confirm.action', { choice: choiceNames[selectedChoice] })}
          onConfirm={() => confirmChoice(selectedChoice)}
          onClose={() => setSelectedChoice(null)}
        />
      )}
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
});
