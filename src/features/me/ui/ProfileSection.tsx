import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { User } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';

type Props = { user: User };

export function ProfileSection({ user }: Props): ReactNode {
  return (
    <Section title={t('me.profile.title')}>
      <RowGroup>
        <ListRow
          title={t('me.profile.displayName')}
          caption={user.displayName ?? undefined}
          leading={<IconTile icon="person" tone="info" />}
          onPress={() => router.push('/me/display-name')}
        />
        <ListRow
          title={t('me.profile.petName')}
          caption={user.pet?.name}
          leading={<IconTile icon="paw" />}
          onPress={() => router.push('/me/pet-name')}
        />
        <ListRow
          title={t('me.profile.species')}
          caption={user.pet ? t(`onboarding.species.${user.pet.species}.name`) : undefined}
          leading={<IconTile icon="color-wand" tone="violet" />}
          onPress={() => router.push('/me/species')}
        />
      </RowGroup>
    </Section>
  );
}
