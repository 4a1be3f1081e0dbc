import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/shared/api/getErrorMessage';
import { t } from '@/shared/i18n/i18n';
import { useAndroidBackButton } from '@/shared/navigation/useAndroidBackButton';
import { MIN_TOUCH_SIZE, radius, space } from '@/shared/theme/metrics';
import { useTheme } from '@/shared/theme/useTheme';
import { BottomPanel } from '@/shared/ui/BottomPanel';
import { Button, type ButtonProps } from '@/shared/ui/Button';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Row } from '@/shared/ui/Stack';

import { ONBOARDING_STEPS, updateDraft, type OnboardingStep } from '../model/onboardingDraft';

function StepProgress({ stepIndex }: { stepIndex: number }): ReactNode {
  const backgroundColor = useTheme().tones.brand.graphic;
  const counts = { stepNumber: stepIndex + 1, stepCount: ONBOARDING_STEPS.length };
  return (
    <Row accessible role="progressbar" aria-label={t('onboarding.progress', counts)}>
      {ONBOARDING_STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.segment, { backgroundColor }, index > stepIndex && styles.upcoming]}
        />
      ))}
    </Row>
  );
}

type BackHeaderProps = { previousStep: OnboardingStep; children: ReactNode };

function BackHeader({ previousStep, children }: BackHeaderProps): ReactNode {
  const openPreviousStep = (): void => updateDraft({ step: previousStep });
  useAndroidBackButton(openPreviousStep);
  return (
    <Header
      title={<View style={styles.afterBack}>{children}</View>}
      onNavigate={openPreviousStep}
    />
  );
}

type Props = {
  step: OnboardingStep;
  action: ButtonProps;
  /** The failure of `action`. It is shown above the button, so it needs no scrolling. */
  error?: Error | null;
  /** Removes the way back, once the answers are being saved. */
  isFinal?: boolean;
  children: ReactNode;
};

export function StepScreen({ step, action, error, isFinal, children }: Props): ReactNode {
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const previousStep = isFinal ? undefined : ONBOARDING_STEPS[stepIndex - 1];
  const progress = <StepProgress stepIndex={stepIndex} />;
  const header = previousStep ? (
    <BackHeader previousStep={previousStep}>{progress}</BackHeader>
  ) : (
    <Header navigation="none" title={<View style={styles.withoutBack}>{progress}</View>} />
  );
  const footer = (
    <BottomPanel>
      {error && (
        <Notice icon="alert-circle" tone="warning" isAnnounced text={getErrorMessage(error)} />
      )}
      <Button {...action} />
    </BottomPanel>
  );

  return (
    <Screen hasGradient hidesOfflineBanner header={header} footer={footer}>
      <ScrollContent contentContainerStyle={styles.content}>{children}</ScrollContent>
    </Screen>
  );
}

// Both insets centre the progress bar, so it stays in place when the back button appears.
const styles = StyleSheet.create({
  afterBack: { paddingLeft: space.sm, paddingRight: MIN_TOUCH_SIZE + 10 },
  withoutBack: { paddingLeft: MIN_TOUCH_SIZE, paddingRight: MIN_TOUCH_SIZE + 10 },
  segment: { flex: 1, height: 6, borderRadius: radius.full },
  upcoming: { opacity: 0.2 },
  content: { gap: space.xl, paddingTop: space.sm, paddingBottom: space.lg },
});
