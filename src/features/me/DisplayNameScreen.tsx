import type { ReactNode } from 'react';

import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { DisplayNameField } from '@/features/session/ui/DisplayNameField';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';

import { EditorFallback } from './ui/EditorFallback';
import { NameEditor } from './ui/NameEditor';

export function DisplayNameScreen(): ReactNode {
  const query = useCurrentUser();
  const title = t('me.editName.displayNameTitle');
  const user = query.data;
  if (!user) return <EditorFallback title={title} query={query} />;

  return (
    <NameEditor
      title={title}
      illustration={<PetAvatar species={user.pet?.species ?? null} size={96} />}
      savedName={user.displayName ?? ''}
      draftKey="name/user"
      createChange={(displayName) => ({ displayName })}
      renderField={(fieldProps) => (
        <DisplayNameField {...fieldProps} hint={t('me.editName.displayNameHint')} />
      )}
    />
  );
}
