import { useQuery } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';

import { describeAdventure } from '@/features/pet/model/describeAdventure';
import { petDetailQuery } from '@/features/pet/model/petQueries';
import { getRunningAdventure } from '@/features/pet/model/petSummary';
import { usePetIdentity } from '@/features/pet/model/usePetIdentity';
import { PetPortrait } from '@/features/pet/ui/PetPortrait';
import type { Schemas } from '@/shared/api/types';
import { SCENE_HEIGHT } from '@/shared/art/scene/SceneFrame';
import { t } from '@/shared/i18n/i18n';
import { useNow } from '@/shared/time/useNow';
import { Header } from '@/shared/ui/Header';
import { Pill } from '@/shared/ui/Pill';
import { QueryFallback } from '@/shared/ui/QueryFallback';
import { Screen } from '@/shared/ui/Screen';
import { ScrollContent } from '@/shared/ui/ScrollContent';
import { Section } from '@/shared/ui/Section';
import { Skeleton } from '@/shared/ui/Skeleton';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

import { TRAIT_STYLES } from './model/traitStyles';
import { PetLinks } from './ui/PetLinks';
import { TraitEvents } from './ui/TraitEvents';
import { TraitMeters } from './ui/TraitMeters';

function PetSkeleton(): ReactNode {
  return (
    <Column gap="md">
      <Skeleton height={SCENE_HEIGHT} />
      <Skeleton height={24} width="60%" />
      <Skeleton height={44} />
      <Skeleton height={194} />
    </Column>
  );
}

type ContentProps = { detail: Schemas['PetDetail']; petName: string };

function PetContent({ detail, petName }: ContentProps): ReactNode {
  const now = useNow();
  const { personality } = detail.summary;
  const adventure = getRunningAdventure(detail.summary, now);
  return (
    <>
      <PetPortrait pet={detail.summary} now={now} size={172} />
      <Row wrap>
        <Pill {...TRAIT_STYLES[personality]} text={t(`pet.traits.${personality}.name`)} />
        <Pill text={t('pet.hatched', { date: format(detail.hatchedAt, 'd MMM yyyy') })} />
        {adventure && <Pill tone="info" icon="map" text={describeAdventure(adventure, now)} />}
      </Row>
      <Text variant="paragraph">{t(`pet.traits.${personality}.meaning`, { pet: petName })}</Text>
      <PetLinks detail={detail} petName={petName} now={now} />
      <Section title={t('pet.traitsTitle')} caption={t('pet.traitsHint')}>
        <TraitMeters scores={detail.scores} />
      </Section>
      <Section title={t('pet.eventsTitle', { pet: petName })}>
        <TraitEvents events={detail.events} now={now} />
      </Section>
    </>
  );
}

export function PetScreen(): ReactNode {
  const { petName } = usePetIdentity();
  const query = useQuery(petDetailQuery);
  return (
    <Screen header={<Header title={petName} />}>
      <ScrollContent onRefresh={query.refetch}>
        {query.data ? (
          <PetContent detail={query.data} petName={petName} />
        ) : (
          <QueryFallback query={query} skeleton={<PetSkeleton />} />
        )}
      </ScrollContent>
    </Screen>
  );
}
