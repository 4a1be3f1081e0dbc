import type { ReactNode } from 'react';

import type { Schemas } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { ListRow } from '@/shared/ui/ListRow';
import { Pill } from '@/shared/ui/Pill';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Section } from '@/shared/ui/Section';

type Props = { supporters: Schemas['Supporter'][] };

export function SupporterSection({ supporters }: Props): ReactNode {
  if (supporters.length === 0) return null;
  const maxCheerCount = Math.max(...supporters.map(({ cheerCount }) => cheerCount));
  return (
    <Section title={t('reports.supporters')}>
      <RowGroup>
        {supporters.map(({ person, cheerCount }) => (
          <ListRow
            key={person.id}
            title={person.displayName}
            leading={<PetAvatar species={person.species} size={40} />}
            trailing={
              <Pill
                text={t('weekReview.cheers', { count: cheerCount })}
                icon="heart"
                tone={cheerCount === maxCheerCount ? 'brand' : 'neutral'}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
