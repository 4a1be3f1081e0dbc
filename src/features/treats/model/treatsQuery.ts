import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query';

import { patchQuery } from '@/shared/api/patchQuery';

import { fetchTreatPage, type Treat, type TreatPage } from '../api/treatsApi';

async function fetchOpenTreats(cursor?: string): Promise<Treat[]> {
  const { items, nextCursor } = await fetchTreatPage('open', cursor);
  return nextCursor ? [...items, ...(await fetchOpenTreats(nextCursor))] : items;
}

/** Holds every open treat, so that an old one is never behind a page of done ones. */
async function fetchFirstPage(): Promise<TreatPage> {
  const [openTreats, donePage] = await Promise.all([fetchOpenTreats(), fetchTreatPage('done')]);
  return { items: [...openTreats, ...donePage.items], nextCursor: donePage.nextCursor };
}

export const treatsQuery = infiniteQueryOptions({
  queryKey: ['treats'],
  queryFn: ({ pageParam }) => (pageParam ? fetchTreatPage('done', pageParam) : fetchFirstPage()),
  initialPageParam: null as string | null,
  getNextPageParam: (page) => page.nextCursor,
  // A treat that changes status between two requests is in both responses.
  select: ({ pages }) => [
    ...new Map(pages.flatMap(({ items }) => items).map((treat) => [treat.id, treat])).values(),
  ],
});

export function cacheTreat(treat: Treat): void {
  const replaceTreat = (page: TreatPage): TreatPage => ({
    ...page,
    items: page.items.map((item) => (item.id === treat.id ? treat : item)),
  });
  patchQuery<InfiniteData<TreatPage>>(treatsQuery.queryKey, (data) => ({
    ...data,
    pages: data.pages.map(replaceTreat),
  }));
}
