import type { ReactNode } from 'react';

import type { Person } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { IconTile } from '@/shared/ui/IconTile';
import { ListRow } from '@/shared/ui/ListRow';
import { RowGroup } from '@/shared/ui/RowGroup';
import { Sheet } from '@/shared/ui/Sheet';

type Props = {
  person: Person;
  subtitle: string;
  onOpenSafety: () => void;
  onClose: () => void;
  /** The rows above "Report or block". */
  children: ReactNode;
};

export function PersonMenuSheet({
  person,
  subtitle,
  onOpenSafety,
  onClose,
  children,
}: Props): ReactNode {
  return (
    <Sheet
      title={person.displayName}
      subtitle={subtitle}
      accessory={<PetAvatar species={person.species} size={48} />}
      onClose={onClose}
    >
      <RowGroup>
        {children}
        <ListRow
          leading={<IconTile icon="shield-checkmark" tone="warning" />}
          title={t('feed.menu.safety')}
          caption={t('feed.menu.safetyCaption', { name: person.displayName })}
          onPress={onOpenSafety}
        />
      </RowGroup>
    </Sheet>
  );
}
