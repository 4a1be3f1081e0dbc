import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { t } from '@/shared/i18n/i18n';
import { GUTTER, space } from '@/shared/theme/metrics';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { IconButton } from '@/shared/ui/IconButton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

/** The rest of the height keeps the pet's question visible. */
const MAX_HEIGHT_RATIO = 0.72;

type Props = {
  /** The height that the panel shares with the transcript. It shrinks when the keyboard opens. */
  availableHeight?: number;
  editedPrompt?: string;
  /** The input of an earlier step. It hides `children`, which stay mounted to keep typed text. */
  editInput?: ReactNode;
  onStopEditing: () => void;
  children: ReactNode;
};

export function AnswerPanel({
  availableHeight,
  editedPrompt,
  editInput,
  onStopEditing,
  children,
}: Props): ReactNode {
  const scrollRef = useRef<ScrollView>(null);
  const maxHeight = availableHeight && availableHeight * MAX_HEIGHT_RATIO;
  return (
    <BottomPanel>
      <ScrollView
        ref={scrollRef}
        // The visible options can end exactly at the edge, with no other sign that more follow.
        onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.list, { maxHeight }]}
        contentContainerStyle={styles.content}
      >
        {editInput && (
          <Column gap="sm">
            <Row>
              <Text variant="bodyStrong" style={styles.prompt}>
                {editedPrompt}
              </Text>
              <IconButton
                icon="close"
                variant="muted"
                label={t('newPact.stopEditing')}
                onPress={onStopEditing}
              />
            </Row>
            {editInput}
          </Column>
        )}
        <View style={editInput ? styles.hidden : undefined}>{children}</View>
      </ScrollView>
    </BottomPanel>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -GUTTER },
  content: { paddingHorizontal: GUTTER },
  prompt: { flex: 1, paddingVertical: space.xs },
  hidden: { display: 'none' },
});
