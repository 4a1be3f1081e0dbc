import { queryOptions } from '@tanstack/react-query';

import { fetchUnseenMisses } from '../api/missesApi';

export const unseenMissesQuery = queryOptions({
  queryKey: ['misses', 'unseen'],
  queryFn: fetchUnseenMisses,
});
