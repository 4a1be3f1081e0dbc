import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '../theme/tones';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';

type Props = { effects: readonly { icon: IconName; text: string }[]; tone?: Tone };

/** What an action will do, one sentence a row. */
export function EffectList({ effects, tone = 'neutral' }: Props): ReactNode {
  return (
    <Column gap="md">
      {effects.map(({ icon, text }) => (
        <Row key={text} gap="md">
          <IconTile icon={icon} tone={tone} size={36} />
          <Text style={styles.text}>{text}</Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
