import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { fontFamily } from '../theme/typography';
import { Text } from './Text';

type Props = Omit<ComponentProps<typeof Text>, 'children'> & { text: string; emphasis: string };

/** Sets the first occurrence of `emphasis` in bold. Both are plain text, so a name is never parsed. */
export function EmphasisText({ text, emphasis, ...textProps }: Props): ReactNode {
  const startIndex = text.indexOf(emphasis);
  if (startIndex < 0) return <Text {...textProps}>{text}</Text>;
  return (
    <Text {...textProps}>
      {text.slice(0, startIndex)}
      <NativeText style={styles.emphasis}>{emphasis}</NativeText>
      {text.slice(startIndex + emphasis.length)}
    </Text>
  );
}

const styles = StyleSheet.create({
  emphasis: { fontFamily: fontFamily.bold },
});
