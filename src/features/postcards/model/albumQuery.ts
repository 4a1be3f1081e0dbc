import { queryOptions, useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { updateCachedPetSummary } from '@/features/pet/model/petQueries';
import { queryClient } from '@/shared/api/queryClient';

import { fetchAlbum, markPostcardSeen } from '../api/postcardsApi';

export const albumQuery = queryOptions({
  queryKey: ['pet', 'album'],
  queryFn: fetchAlbum,
  // A postcard arrives with the passing of time, which invalidates nothing.
  staleTime: 0,
});

/** Marks the postcard as seen on mount. A failure shows no toast: it keeps waiting on Home. */
export function useMarkPostcardSeen(postcardId: string): void {
  const { mutate } = useMutation({
    mutationFn: markPostcardSeen,
    meta: { showsOwnError: true },
    onSuccess: (summary, seenId) => {
      updateCachedPetSummary(() => summary);
      queryClient.setQueryData(
        albumQuery.queryKey,
        (album) =>
          album && {
            ...album,
            unseenPostcards: album.unseenPostcards.filter(({ id }) => id !== seenId),
          },
      );
    },
  });
  useEffect(() => mutate(postcardId), [mutate, postcardId]);
}
