import type { InfiniteData } from '@tanstack/react-query';

import type { Schemas } from '@/shared/api/types';

export type InboxItem = Schemas['InboxItem'];

export type Inbox = InfiniteData<Schemas['InboxPage'], string | null>;

export function getInboxItems(inbox: Inbox): InboxItem[] {
  return inbox.pages.flatMap((page) => page.items);
}

/** Puts `item` first, unless the inbox already has it. */
export function addInboxItem(inbox: Inbox, item: InboxItem): Inbox {
  if (getInboxItems(inbox).some(({ id }) => id === item.id)) return inbox;
  const pages = inbox.pages.map((page, index) =>
    index === 0 ? { ...page, items: [item, ...page.items] } : page,
  );
  return { ...inbox, pages };
}

export function setReadState(inbox: Inbox, itemIds: readonly string[], isRead: boolean): Inbox {
  const pages = inbox.pages.map((page) => ({
    ...page,
    items: page.items.map((item) => (itemIds.includes(item.id) ? { ...item, isRead } : item)),
  }));
  return { ...inbox, pages };
}
