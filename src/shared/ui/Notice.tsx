import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, space } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { useIsTextLarge } from '../theme/useIsTextLarge';
import { useTheme } from '../theme/useTheme';
import { AdaptiveRow } from './AdaptiveRow';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

type Props = {
  icon: IconName;
  text: string;
  tone?: Tone;
  /** Has a screen reader speak `text` when it appears, for the outcome of an action. */
  isAnnounced?: boolean;
  action?: { title: string; onPress: () => void };
};

/** A compact tinted message with an optional action. */
export function Notice({ icon, text, tone = 'neutral', isAnnounced, action }: Props): ReactNode {
  const { tones } = useTheme();
  const isTextLarge = useIsTextLarge();
  useAnnouncement(isAnnounced ? text : undefined);
  const actionButton = action && (
    <Touchable
      label={action.title}
      onPress={action.onPress}
      style={[styles.action, !isTextLarge && styles.inlineAction]}
    >
      <Text variant="bodyStrong">{action.title}</Text>
    </Touchable>
  );
  return (
    <AdaptiveRow
      gap="sm"
      leading={<Icon name={icon} size={18} color={tones[tone].text} />}
      trailing={actionButton}
      style={[styles.notice, { backgroundColor: tones[tone].fill }]}
    >
      <Text tone={tone}>{text}</Text>
    </AdaptiveRow>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: space.md, borderRadius: radius.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  // The touch target reaches into the padding instead of making the notice taller.
  inlineAction: { marginVertical: -space.sm },
});
