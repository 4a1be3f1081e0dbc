import type { Schemas } from '@/shared/api/types';

export type Block = Schemas['Block'];

type FeedItem = Schemas['FeedItem'];

export type BlockChange = Block & { action: 'block' | 'unblock' };

/** Idempotent, because `blocks` can already include the change. The newest block comes first. */
export function applyBlockChange(blocks: Block[], { action, ...block }: BlockChange): Block[] {
  const otherBlocks = blocks.filter(({ person }) => person.id !== block.person.id);
  return action === 'block' ? [block, ...otherBlocks] : otherBlocks;
}

/** Removes the check-ins and cheers of the people whom `changes` block. */
export function hideBlockedContent(items: FeedItem[], changes: BlockChange[]): FeedItem[] {
  const blockedIds = changes.reduce(applyBlockChange, []).map(({ person }) => person.id);
  // Unchanged items keep their identity, so that their rows do not render again.
  if (blockedIds.length === 0) return items;
  return items
    .filter(({ person }) => !blockedIds.includes(person.id))
    .map((item) => ({
      ...item,
      cheers: item.cheers.filter(({ from }) => !blockedIds.includes(from.id)),
    }));
}
