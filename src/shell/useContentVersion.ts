import type { Query } from '@tanstack/react-query';
import { useEffect } from 'react';

import { currentUserQuery, useCurrentUser } from '@/features/session/model/useCurrentUser';
import { useAdapters } from '@/shared/adapters/AdaptersContext';
import type { Photos } from '@/shared/adapters/Photos';
import { queryClient } from '@/shared/api/queryClient';
import { refreshQueries } from '@/shared/api/refreshQueries';
import { useSocketEvent } from '@/shared/api/socketEvents';

/** The version of the cached content is itself cached, so that one write saves both. */
const CACHED_VERSION_KEY = 'content-version';

function isContent({ queryKey: [rootKey] }: Query): boolean {
  return rootKey !== CACHED_VERSION_KEY && rootKey !== currentUserQuery.queryKey[0];
}

async function applyContentVersion(version: number, photos: Photos): Promise<void> {
  const cachedVersion = queryClient.getQueryData<number>([CACHED_VERSION_KEY]);
  if (cachedVersion === version) return;
  if (cachedVersion !== undefined) {
    queryClient.removeQueries({ type: 'inactive', predicate: isContent });
    await Promise.all([
      photos.clearImageCache(),
      queryClient.invalidateQueries({ predicate: isContent }, { throwOnError: true }),
    ]);
  }
  queryClient.setQueryData([CACHED_VERSION_KEY], version);
}

/**
 * Discards cached content when the server has hidden some of it, as after a block. The user is
 * fetched on each connection, so this covers a change that happened while the app was closed.
 */
export function useContentVersion(): void {
  const { photos } = useAdapters();
  const { data: user, dataUpdatedAt } = useCurrentUser();
  const version = user?.contentVersion;

  useSocketEvent('pact:update', () => refreshQueries(currentUserQuery.queryKey));

  useEffect(() => {
    if (version === undefined) return;
    applyContentVersion(version, photos).catch((error: unknown) => {
      console.warn(
        'Replacing hidden content failed. The next fetch of the user retries it.',
        error,
      );
    });
  }, [dataUpdatedAt, photos, version]);
}
