import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, space } from '@/shared/theme/metrics';
import { Chip } from '@/shared/ui/Chip';

type Props = {
  ideas: readonly string[];
  value: string;
  formatIdea?: (idea: string) => string;
  onSelect: (idea: string) => void;
};

/** One line of ready-made answers, which scrolls to the edges of the screen. */
export function IdeaChips({ ideas, value, formatIdea, onSelect }: Props): ReactNode {
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {ideas.map((idea) => (
        <Chip
          key={idea}
          role="radio"
          text={formatIdea?.(idea) ?? idea}
          isSelected={idea === value}
          onPress={() => onSelect(idea)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -GUTTER },
  content: { gap: space.sm, paddingHorizontal: GUTTER },
});
