import type { ReactNode } from 'react';

import { PetNameField } from '@/features/pet/ui/PetNameField';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import { AnimatedPet } from '@/shared/art/pet/AnimatedPet';
import { t } from '@/shared/i18n/i18n';

import { EditorFallback } from './ui/EditorFallback';
import { NameEditor } from './ui/NameEditor';

export function PetNameScreen(): ReactNode {
  const query = useCurrentUser();
  const title = t('me.editName.petNameTitle');
  const pet = query.data?.pet;
  if (!pet) return <EditorFallback title={title} query={query} />;

  return (
    <NameEditor
      title={title}
      illustration={<AnimatedPet species={pet.species} size={140} />}
      savedName={pet.name}
      draftKey="name/pet"
      createChange={(name) => ({ pet: { species: pet.species, name } })}
      renderField={(fieldProps) => <PetNameField {...fieldProps} autoFocus />}
    />
  );
}
