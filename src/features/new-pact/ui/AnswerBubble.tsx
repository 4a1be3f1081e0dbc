import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { MIN_TOUCH_SIZE } from '@/shared/theme/metrics';
import { ChatBubble } from '@/shared/ui/ChatBubble';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';
import { Touchable } from '@/shared/ui/Touchable';

type Props = {
  text: string;
  isEditing: boolean;
  hasHint: boolean;
  isDisabled: boolean;
  onPress: () => void;
};

export function AnswerBubble({ text, isEditing, hasHint, isDisabled, onPress }: Props): ReactNode {
  return (
    <Column>
      <Touchable
        label={t('newPact.editLabel', { answer: text })}
        disabled={isDisabled}
        onPress={onPress}
        style={styles.bubble}
      >
        <ChatBubble side="outgoing" text={text} />
      </Touchable>
      {(isEditing || hasHint) && (
        <Text variant="caption" tone={isEditing ? 'brand' : 'neutral'} align="right">
          {t(isEditing ? 'newPact.editing' : 'newPact.editHint')}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  bubble: { alignSelf: 'flex-end', maxWidth: '85%', minHeight: MIN_TOUCH_SIZE },
});
