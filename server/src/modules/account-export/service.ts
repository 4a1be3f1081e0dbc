import type { Dependencies } from '../../dependencies.js';
import { listBlocks } from '../blocks/queries.js';
import { listUserCheckIns } from '../check-ins/queries.js';
import { listReceivedCheers } from '../cheers/queries.js';
import { listItems } from '../inbox/queries.js';
import { listChats } from '../pet-chats/queries.js';
import { getPetDetail } from '../pets/service.js';
import { listPostcards } from '../postcards/queries.js';
import { getReferralState, listReferredFriends } from '../referrals/queries.js';
import { listReports } from '../reports/queries.js';
import { listTraitEvents } from '../traits/queries.js';
import { listTreats } from '../treats/queries.js';
import type { Caller } from '../users/caller.js';
import { getUser } from '../users/service.js';
import { getExportRecords } from './queries.js';
import { EXPORT_VERSION, type AccountExport } from './schemas.js';

const NO_LIMIT = null;
const ALL_DATES = { startDate: '-infinity', endDate: 'infinity' };

export async function exportAccount(
  dependencies: Dependencies,
  caller: Caller,
): Promise<AccountExport> {
  const { pool, clock } = dependencies;
  const userId = caller.id;
  const now = clock.now();
  const { events, ...pet } = await getPetDetail(dependencies, caller);
  const { code, rewardedAt, inviter } = await getReferralState(pool, userId);
  const friends = await listReferredFriends(pool, userId, NO_LIMIT);
  return {
    version: EXPORT_VERSION,
    exportedAt: now,
    user: await getUser(dependencies, userId),
    pet,
    traitEvents: await listTraitEvents(pool, userId, NO_LIMIT),
    postcards: await listPostcards(pool, { userId, now }, undefined, NO_LIMIT),
    petChats: await listChats(pool, userId, undefined, NO_LIMIT),
    checkIns: await listUserCheckIns(pool, userId, ALL_DATES),
    receivedCheers: await listReceivedCheers(pool, userId, ALL_DATES),
    treats: await listTreats(pool, userId, {}, NO_LIMIT),
    inbox: await listItems(pool, userId, undefined, NO_LIMIT),
    referrals: { code, rewardedAt, inviter, friends },
    blocks: await listBlocks(pool, userId),
    reports: await listReports(pool, userId),
    ...(await getExportRecords(pool, userId)),
  };
}
