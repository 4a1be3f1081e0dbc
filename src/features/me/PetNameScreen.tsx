import type { ReactNode } from 'react';

import { PetNameField } from '@/features/pet/ui/PetNameField';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import type { Schemas } from '@/shared/api/types';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';

import { useRenamePet } from './model/useRenamePet';
import { EditorFallback } from './ui/EditorFallback';
import { NameEditor } from './ui/NameEditor';

function PetNameEditor({ title, pet }: { title: string; pet: Schemas['Pet'] }): ReactNode {
  const mutation = useRenamePet(pet);
  return (
    <NameEditor
      title={title}
      illustration={<AnimatedPet species={pet.species} size={140} />}
      savedName={pet.name}
      mutation={mutation}
      renderField={(fieldProps) => <PetNameField {...fieldProps} autoFocus />}
    />
  );
}

export function PetNameScreen(): ReactNode {
  const query = useCurrentUser();
  const title = t('me.editName.petNameTitle');
  const pet = query.data?.pet;
  if (!pet) return <EditorFallback title={title} query={query} />;
  return <PetNameEditor title={title} pet={pet} />;
}
