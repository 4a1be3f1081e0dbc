import { useState, type ReactNode } from 'react';

import type { Person } from '@/shared/api/types';

import { useBlocks } from './model/useBlocks';
import { BlockCard } from './ui/BlockCard';
import { SafetyListScreen } from './ui/SafetyListScreen';
import { UnblockSheet } from './ui/UnblockSheet';

export function BlockListScreen(): ReactNode {
  const query = useBlocks();
  const [selectedPerson, setSelectedPerson] = useState<Person | null>(null);

  return (
    <>
      <SafetyListScreen
        list="blockList"
        query={query}
        skeletonRowHeight={68}
        getItemKey={(block) => block.person.id}
        renderItem={(block) => (
          <BlockCard block={block} onUnblock={() => setSelectedPerson(block.person)} />
        )}
      />
      {selectedPerson && (
        <UnblockSheet person={selectedPerson} onClose={() => setSelectedPerson(null)} />
      )}
    </>
  );
}
