import { queryOptions } from '@tanstack/react-query';

import { fetchBlocks, fetchReports } from '../api/safetyApi';

export const blocksQuery = queryOptions({ queryKey: ['blocks'], queryFn: fetchBlocks });

export const reportsQuery = queryOptions({ queryKey: ['reports'], queryFn: fetchReports });
