import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { StepHeading } from '@/features/session/ui/StepHeading';
import { SpotIllustration, type SpotName } from '@/shared/art/SpotIllustration';
import { space } from '@/shared/theme/metrics';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { Header } from '@/shared/ui/Header';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';

/** On a shorter window, as with large text, the illustration would push the field under the keyboard. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 780;

type Props = {
  illustration: SpotName;
  title: string;
  message: string;
  emphasis?: string;
  footer?: ReactNode;
  children: ReactNode;
};

export function SignInStep({ illustration, footer, children, ...heading }: Props): ReactNode {
  const isTextLarge = useIsTextLarge();
  const { height } = useWindowDimensions();
  const hasIllustration = height >= MIN_HEIGHT_FOR_ILLUSTRATION && !isTextLarge;
  return (
    <Screen hasGradient hidesOfflineBanner header={<Header />} footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>
        {hasIllustration && <SpotIllustration name={illustration} size={88} />}
        <StepHeading {...heading} />
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg },
});
