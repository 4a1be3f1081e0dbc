import type { ReactNode } from 'react';

import { SpeciesPicker } from '@/features/pet/ui/SpeciesPicker';
import { StepHeading } from '@/features/session/ui/StepHeading';
import { t } from '@/shared/i18n/i18n';

import { updateDraft, type OnboardingDraft } from '../model/onboardingDraft';
import { StepScreen } from './StepScreen';

type Props = { draft: OnboardingDraft };

export function SpeciesStep({ draft }: Props): ReactNode {
  return (
    <StepScreen
      step="species"
      action={{ title: t('common.continue'), onPress: () => updateDraft({ step: 'petName' }) }}
    >
      <StepHeading
        title={t('onboarding.species.title')}
        message={t('onboarding.species.message')}
      />
      <SpeciesPicker value={draft.species} onChange={(species) => updateDraft({ species })} />
    </StepScreen>
  );
}
