import { queryOptions } from '@tanstack/react-query';

import { fetchBlocks, fetchReports } from '../api/safetyApi';

/** Always stale, because no event reports a block made on another device. */
export const blocksQuery = queryOptions({
  queryKey: ['blocks'],
  queryFn: fetchBlocks,
  staleTime: 0,
});

export const reportsQuery = queryOptions({ queryKey: ['reports'], queryFn: fetchReports });
