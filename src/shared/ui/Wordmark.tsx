import type { ReactNode } from 'react';
import { Text } from 'react-native';

import { PawMark } from '../art/PawMark';
import { fontFamily } from '../theme/typography';
import { useTheme } from '../theme/useTheme';
import { Row } from './Stack';

type Props = { fontSize: number };

export function Wordmark({ fontSize }: Props): ReactNode {
  const { colors, tones } = useTheme();
  return (
    <Row accessible role="img" aria-label="Pawpact" style={{ gap: fontSize * 0.2 }}>
      <PawMark size={fontSize * 1.1} color={tones.brand.graphic} />
      <Text
        allowFontScaling={false}
        style={{ fontFamily: fontFamily.bold, fontSize, letterSpacing: -0.5, color: colors.text }}
      >
        Paw<Text style={{ color: tones.brand.text }}>pact</Text>
      </Text>
    </Row>
  );
}
