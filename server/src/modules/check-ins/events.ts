import { queuePactUpdate, type Change } from '../../change.js';
import type { RoundState } from '../../domain/round-states.js';
import { listCheersForCheckIns } from '../cheers/queries.js';
import { toFeedItem } from '../feed/service.js';
import type { Caller } from '../users/caller.js';
import type { CheckIn } from './schemas.js';

export interface AcceptedCheckIn {
  checkIn: CheckIn;
  hiddenUserIds: string[];
}

export async function queueCheckInEvent(
  change: Change,
  { id: userId, person }: Caller,
  { checkIn, hiddenUserIds }: AcceptedCheckIn,
  roundState: RoundState,
): Promise<void> {
  const { pactId } = checkIn;
  const row = { person, roundState, poll: null, ...checkIn };
  if (!checkIn.isSyncedLater) {
    change.afterCommit((publisher) =>
      publisher.publishContentExcept({ pactId, hiddenUserIds }, 'checkin:new', toFeedItem(row, [])),
    );
    return;
  }

  // Friends may have left messages while the day looked missed.
  const cheers = await listCheersForCheckIns(change.transaction, userId, [checkIn.id]);
  const authorIds = [userId, ...cheers.map((cheer) => cheer.from.id)];
  change.afterCommit((publisher) =>
    publisher.publishContent({ pactId, authorIds }, 'checkin:new', toFeedItem(row, cheers)),
  );
  // A late sync removes a miss. This also reaches a member from whom one of the cheers is hidden.
  queuePactUpdate(change, pactId);
}
