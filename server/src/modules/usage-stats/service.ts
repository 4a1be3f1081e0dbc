import type { Dependencies } from '../../dependencies.js';
import { getUtcDate } from '../../domain/dates.js';
import { ApiError } from '../../domain/errors.js';
import type { Account } from '../users/queries.js';
import { addScreenViews } from './queries.js';
import type { ScreenViews } from './schemas.js';

export async function recordScreenViews(
  { pool, clock }: Dependencies,
  account: Account,
  screenViews: ScreenViews[],
): Promise<void> {
  if (!account.usageStats) throw new ApiError('usage_stats_off', "The user's usageStats is false");
  await addScreenViews(pool, getUtcDate(clock.now()), screenViews);
}
