import { useState, type ReactNode } from 'react';

import { openPaywall } from '@/features/billing/model/openPaywall';
import { SpeciesCard } from '@/features/pet/ui/SpeciesCard';
import { useCurrentUser } from '@/features/session/model/useCurrentUser';
import type { Schemas, User } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { navigateBack } from '@/shared/navigation/navigateBack';
import { ActionBar } from '@/shared/ui/ActionBar';
import { Header } from '@/shared/ui/Header';
import { Notice } from '@/shared/ui/Notice';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Column } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { useChangeSpecies } from './model/useChangeSpecies';
import { EditorFallback } from './ui/EditorFallback';

const PET_SIZE = 92;

type EditorProps = { pet: Schemas['Pet']; plan: User['plan'] };

function SpeciesEditor({ pet, plan }: EditorProps): ReactNode {
  const [selectedSpecies, setSelectedSpecies] = useState(pet.species);
  const changeSpecies = useChangeSpecies(pet);

  function saveSpecies(): void {
    changeSpecies(selectedSpecies);
    navigateBack();
  }

  const saveButton = {
    title: t('common.save'),
    isDisabled: selectedSpecies === pet.species,
    onPress: saveSpecies,
  };

  return (
    <Screen
      header={<Header title={t('me.species.title')} />}
      footer={<ActionBar primary={saveButton} />}
    >
      <ScrollContent>
        <Text tone="neutral">{t('me.species.message', { name: pet.name })}</Text>
        {!plan.species.includes(pet.species) && (
          <Notice
            icon="information-circle-outline"
            tone="warning"
            text={t('me.species.lapsed', { name: pet.name })}
          />
        )}
        <Column gap="sm" role="radiogroup" aria-label={t('onboarding.species.label')}>
          {plan.proLimits.species.map((species) => {
            const isLocked = species !== pet.species && !plan.species.includes(species);
            return (
              <SpeciesCard
                key={species}
                species={species}
                petSize={PET_SIZE}
                isSelected={species === selectedSpecies}
                isLocked={isLocked}
                onPress={() => (isLocked ? openPaywall('species') : setSelectedSpecies(species))}
              />
            );
          })}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

export function SpeciesScreen(): ReactNode {
  const query = useCurrentUser();
  const user = query.data;
  if (!user?.pet) return <EditorFallback title={t('me.species.title')} query={query} />;
  return <SpeciesEditor pet={user.pet} plan={user.plan} />;
}
