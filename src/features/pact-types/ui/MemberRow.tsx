import type { ReactNode } from 'react';

import type { Person } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { useIsTextLarge } from '@/shared/theme/useIsTextLarge';
import { Column, Row } from '@/shared/ui/Stack';
import { Text } from '@/shared/ui/Text';

type Props = {
  name: string;
  person: Person | null;
  caption?: string;
  /** What a screen reader announces for the whole row. */
  label: string;
  children: ReactNode;
};

export function MemberRow({ name, person, caption, label, children }: Props): ReactNode {
  const isStacked = useIsTextLarge();
  return (
    <Row gap="md" accessible role="listitem" aria-label={label}>
      <PetAvatar species={person?.species ?? null} size={32} />
      <Column fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {name}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" tone="neutral">
            {caption}
          </Text>
        )}
        {isStacked && <Row gap="md">{children}</Row>}
      </Column>
      {!isStacked && children}
    </Row>
  );
}
