import { isConflictError } from './db/errors.js';
import { runTransaction, type Transaction } from './db/transaction.js';
import type { Dependencies } from './dependencies.js';
import type { Publisher } from './realtime/publisher.js';

type Publication = (publisher: Publisher) => void | Promise<void>;

/** A transaction whose steps can queue socket events. A rollback discards them. */
export interface Change {
  transaction: Transaction;
  now: Date;
  afterCommit: (publication: Publication) => void;
}

async function attemptChange<Result>(
  { pool, clock, publisher, logger }: Dependencies,
  callback: (change: Change) => Promise<Result>,
): Promise<Result> {
  const publications: Publication[] = [];
  const afterCommit = (publication: Publication): void => void publications.push(publication);
  const result = await runTransaction(pool, (transaction) =>
    callback({ transaction, now: clock.now(), afterCommit }),
  );
  for (const publication of publications) {
    try {
      await publication(publisher);
    } catch (error) {
      // The change is committed, so its request succeeds and its other events are still sent.
      logger.error({ error }, 'Publishing an event failed');
    }
  }
  return result;
}

/**
 * After a conflict, `callback` runs once more and reads what the other transaction has committed.
 * It must therefore have no effect outside its `change`.
 */
export function runChange<Result>(
  dependencies: Dependencies,
  callback: (change: Change) => Promise<Result>,
): Promise<Result> {
  return attemptChange(dependencies, callback).catch((error: unknown) => {
    if (!isConflictError(error)) throw error;
    return attemptChange(dependencies, callback);
  });
}

/** Queues `pact:update` for the pact's members and for `userIds`, who need not be members. */
export function queuePactUpdate(change: Change, pactId: string, userIds?: string[]): void {
  change.afterCommit((publisher) => publisher.publishPactUpdate(pactId, userIds));
}
