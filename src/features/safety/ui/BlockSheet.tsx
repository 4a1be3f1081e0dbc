import type { ReactNode } from 'react';

import type { Person } from '@/shared/api/types';
import { PetAvatar } from '@/shared/art/pet/PetAvatar';
import { t } from '@/shared/i18n/i18n';
import { Button } from '@/shared/ui/Button';
import { EffectList } from '@/shared/ui/EffectList';
import { Sheet } from '@/shared/ui/Sheet';
import { Column } from '@/shared/ui/Stack';

import { useChangeBlock } from '../model/useBlocks';

const EFFECTS = [
  { key: 'hidden', icon: 'eye-off' },
  { key: 'noContact', icon: 'hand-left' },
  { key: 'standings', icon: 'podium' },
  { key: 'notTold', icon: 'notifications-off' },
] as const;

type Props = { person: Person; onClose: () => void };

export function BlockSheet({ person, onClose }: Props): ReactNode {
  const blockPerson = useChangeBlock(person, 'block');

  function confirmBlock(): void {
    blockPerson();
    onClose();
  }

  return (
    <Sheet
      title={t('safety.block.title', { name: person.displayName })}
      accessory={<PetAvatar species={person.species} size={48} />}
      onClose={onClose}
    >
      <EffectList
        effects={EFFECTS.map(({ key, icon }) => ({ icon, text: t(`safety.block.effects.${key}`) }))}
      />
      <Column gap="sm">
        <Button title={t('safety.block.confirm')} variant="danger" onPress={confirmBlock} />
        <Button title={t('common.cancel')} variant="outlined" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
