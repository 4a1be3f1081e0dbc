import type { ReactNode } from 'react';

import { DisplayNameField } from '@/features/session/ui/DisplayNameField';
import { StepHeading } from '@/features/session/ui/StepHeading';
import type { User } from '@/shared/api/types';
import { SpotIllustration } from '@/shared/art/SpotIllustration';
import { t } from '@/shared/i18n/i18n';

import { updateDraft, type OnboardingDraft } from '../model/onboardingDraft';
import { useDraftNameForm } from '../model/useDraftNameForm';
import { OptionalArt } from './OptionalArt';
import { StepScreen } from './StepScreen';
import { SwitchAccount } from './SwitchAccount';

type Props = { draft: OnboardingDraft; user: User };

export function DisplayNameStep({ draft, user }: Props): ReactNode {
  // A new account already has a name when Apple supplied one.
  const initialName = draft.displayName || (user.displayName ?? '');
  const { control, handleSubmit } = useDraftNameForm('displayName', initialName);
  const submitName = handleSubmit(({ name }) =>
    updateDraft({ displayName: name.trim(), step: 'species' }),
  );

  return (
    <StepScreen step="displayName" action={{ title: t('common.continue'), onPress: submitName }}>
      <StepHeading
        title={t('onboarding.displayName.title')}
        message={t('onboarding.displayName.message')}
      />
      <DisplayNameField control={control} onSubmit={submitName} />
      <SwitchAccount email={user.email} />
      <OptionalArt>
        <SpotIllustration name="friends" size={200} />
      </OptionalArt>
    </StepScreen>
  );
}
