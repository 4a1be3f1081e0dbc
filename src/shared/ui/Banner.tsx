import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { radius, space } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { AdaptiveRow } from './AdaptiveRow';
import { EmphasisText } from './EmphasisText';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  leading: ReactNode;
  text: string;
  /** The part of `text` that is set in bold. */
  emphasis?: string;
  actionTitle: string;
  tone?: Tone;
  onPress: () => void;
};

/** A tinted row that announces something and opens it. */
export function Banner({
  leading,
  text,
  emphasis = '',
  actionTitle,
  tone = 'brand',
  onPress,
}: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <Touchable
      label={`${text}, ${actionTitle}`}
      onPress={onPress}
      style={[styles.banner, { backgroundColor: tones[tone].fill }]}
    >
      <AdaptiveRow
        gap="sm"
        leading={leading}
        trailing={
          <Text variant="bodyStrong" tone={tone}>
            {actionTitle}
          </Text>
        }
      >
        <EmphasisText text={text} emphasis={emphasis} />
      </AdaptiveRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    justifyContent: 'center',
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
});
