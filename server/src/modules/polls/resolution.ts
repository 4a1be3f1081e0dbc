import { queuePactUpdate, runChange, type Change } from '../../change.js';
import type { Dependencies } from '../../dependencies.js';
import { decidePoll, type VoteChoice } from '../../domain/polls.js';
import { runEach } from '../../jobs/run-each.js';
import { applyChallengeResult } from '../challenges/result.js';
import { applyDayOffResult } from '../days-off/result.js';
import { advanceRound } from '../rounds/lifecycle.js';
import { lockRound, type RoundRecord } from '../rounds/queries.js';
import { findPoll, listOpenPolls, updatePollResult, type PollRecord } from './queries.js';

interface PollKind {
  tieResult: VoteChoice;
  applyResult: (change: Change, poll: PollRecord, result: VoteChoice) => Promise<void>;
}

/** Everything that differs between kinds once a poll is open. */
const POLL_KINDS: Record<PollRecord['kind'], PollKind> = {
  challenge: { tieResult: 'yes', applyResult: applyChallengeResult },
  day_off: { tieResult: 'no', applyResult: applyDayOffResult },
};

function getResult({ kind, tally, closesAt }: PollRecord, now: Date): VoteChoice | null {
  return decidePoll(tally, { tieResult: POLL_KINDS[kind].tieResult, hasExpired: now >= closesAt });
}

/** Resolves an open poll of a locked round if it is decided, and publishes its tally. */
export async function evaluatePoll(
  change: Change,
  round: RoundRecord,
  pollId: string,
): Promise<void> {
  const poll = await findPoll(change.transaction, pollId);
  if (!poll || poll.result) return;
  const { id, pactId, roundId, tally } = poll;
  const result = getResult(poll, change.now);
  const update = { id, pactId, roundId, tally, isResolved: result !== null };
  change.afterCommit((publisher) =>
    publisher.publishContent({ pactId, authorIds: [poll.subjectId] }, 'vote:update', update),
  );
  if (result) {
    await updatePollResult(change.transaction, id, result, change.now);
    await POLL_KINDS[poll.kind].applyResult(change, poll, result);
    queuePactUpdate(change, pactId);
  }
  await advanceRound(change, round);
}

/** A poll is decided without a new vote when it expires, and when a remaining voter drops out. */
export async function settleDecidedPolls(dependencies: Dependencies): Promise<void> {
  const { pool, clock, logger } = dependencies;
  const decidedPolls = (await listOpenPolls(pool))
    .filter((poll) => getResult(poll, clock.now()) !== null)
    .map(({ id, roundId }) => ({ id, roundId }));
  await runEach(logger, decidedPolls, ({ id, roundId }) =>
    runChange(dependencies, async (change) => {
      const round = await lockRound(change.transaction, roundId);
      if (round) await evaluatePoll(change, round, id);
    }),
  );
}
