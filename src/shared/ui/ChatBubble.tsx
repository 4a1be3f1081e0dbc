import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../theme/useTheme';
import { Text } from './Text';

type Props = { text: string; side: 'incoming' | 'outgoing' };

export function ChatBubble({ text, side }: Props): ReactNode {
  const { colors } = useTheme();
  const isOutgoing = side === 'outgoing';
  return (
    <View
      style={[
        styles.bubble,
        styles[side],
        { backgroundColor: isOutgoing ? colors.buttonFill : colors.mutedFill },
      ]}
    >
      <Text style={[styles.text, isOutgoing && { color: colors.onFill }]}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '100%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: 18 },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
  text: { fontSize: 15, lineHeight: 21 },
});
