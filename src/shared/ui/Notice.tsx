import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radius, space } from '../theme/metrics';
import type { Tone } from '../theme/tones';
import { useTheme } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  text: string;
  tone?: Tone;
  action?: { title: string; onPress: () => void };
};

/** A compact tinted message with an optional action. */
export function Notice({ icon, text, tone = 'neutral', action }: Props): ReactNode {
  const { tones } = useTheme();
  return (
    <Row style={[styles.notice, { backgroundColor: tones[tone].fill }]}>
      <Icon name={icon} size={18} color={tones[tone].text} />
      <Text tone={tone} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable label={action.title} onPress={action.onPress} style={styles.action}>
          <Text variant="bodyStrong">{action.title}</Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, borderRadius: radius.md },
  text: { flex: 1, paddingVertical: space.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
