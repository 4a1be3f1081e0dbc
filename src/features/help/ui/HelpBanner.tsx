import type { ReactNode } from 'react';

import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { Banner } from '@/shared/ui/Banner';

import type { HelpRequest } from '../api/helpApi';
import { openHelpRequest } from '../model/openHelpRequest';

type Props = { request: HelpRequest; hidesPactTitle?: boolean };

export function HelpBanner({ request, hidesPactTitle }: Props): ReactNode {
  const { displayName: name, species } = request.person;
  return (
    <Banner
      tone="teal"
      leading={<PetAvatar species={species} size={28} />}
      text={t(hidesPactTitle ? 'help.answerTitle' : 'help.banner', {
        name,
        title: request.pact.title,
      })}
      emphasis={name}
      actionTitle={t('help.answer')}
      onPress={() => openHelpRequest(request)}
    />
  );
}
