import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { getPactType } from '@/features/pact-types/pactTypes';
import type { Pact } from '@/shared/api/types';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';
import { Text } from '@/shared/ui/Text';

type Props = { pacts: readonly Pact[] };

export function OwnedPactsSection({ pacts }: Props): ReactNode {
  return (
    <Section title={t('account.owned.title')}>
      <Text tone="neutral">{t('account.owned.message')}</Text>
      <RowGroup>
        {pacts.map(({ id, terms }) => {
          const { icon, tone } = getPactType(terms.habit.type);
          return (
            <ListRow
              key={id}
              title={terms.title}
              caption={t('account.owned.action')}
              leading={<IconTile icon={icon} tone={tone} />}
              onPress={() => router.push(`/pact/${id}/manage`)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
