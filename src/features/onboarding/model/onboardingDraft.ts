import type { FreeSpecies } from '@/features/pet/ui/SpeciesPicker';
import { createUserStore } from '@/shared/storage/createUserStore';
import { showErrorToast } from '@/shared/ui/toast';

export const ONBOARDING_STEPS = ['displayName', 'species', 'petName', 'hatch'] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export type OnboardingDraft = {
  step: OnboardingStep;
  displayName: string;
  species: FreeSpecies;
  petName: string;
};

/** The answers so far. They stay on the device until the egg hatches, so a restart resumes. */
export const onboardingDraftStore = createUserStore<OnboardingDraft>('onboarding-draft', {
  step: 'displayName',
  displayName: '',
  species: 'shiba',
  petName: '',
});

export function updateDraft(changes: Partial<OnboardingDraft>): void {
  onboardingDraftStore.updateValue((draft) => ({ ...draft, ...changes })).catch(showErrorToast);
}
