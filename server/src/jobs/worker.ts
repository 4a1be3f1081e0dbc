import { setTimeout as sleep } from 'node:timers/promises';
import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { Pool } from 'pg';
import { createPool } from '../db/pool.js';
import type { Dependencies } from '../dependencies.js';
import { runSettleJob } from './settle.js';

const RESTART_DELAY_MS = 1000;

/** A notification announces each job, so polling only covers one that was missed. */
const POLL_INTERVAL_MS = 10_000;

interface Worker {
  /** Waits for the job in progress. */
  stop: () => Promise<void>;
}

function startRunner(dependencies: Dependencies, pgPool: Pool): Promise<Runner> {
  const { logger } = dependencies;
  return run({
    pgPool,
    concurrency: 1,
    pollInterval: POLL_INTERVAL_MS,
    noHandleSignals: true,
    // A failed run needs no retry, because the next minute's run finds the same work.
    crontab: '* * * * * settle ?max=1',
    taskList: { settle: () => runSettleJob(dependencies) },
    // Without batching, a failure to record a job's result is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') logger.error({ error: message }, 'Job worker failed');
      else logger.debug(message);
    }),
  });
}

/** Runs the settle job each minute, on one of the instances that share the database. */
export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  const { config, logger } = dependencies;
  // The runner returns a client to the pool even after its query timed out, so none is reused.
  const pgPool = createPool(config, logger, { max: 2, maxUses: 1 });
  let runner: Runner | null = await startRunner(dependencies, pgPool);
  let isStopping = false;

  // A runner stops for good when the database fails during a job.
  async function restartUntilStopped(): Promise<void> {
    while (!isStopping) {
      try {
        runner ??= await startRunner(dependencies, pgPool);
        await (isStopping ? runner.stop() : runner.promise);
      } catch (error) {
        logger.error({ error }, 'Job worker failed');
      }
      runner = null;
      if (!isStopping) await sleep(RESTART_DELAY_MS);
    }
  }
  const restartLoop = restartUntilStopped();

  return {
    async stop() {
      isStopping = true;
      await runner?.stop().catch((error: unknown) => logger.warn({ error }, 'Job worker failed'));
      await restartLoop;
      await pgPool.end();
    },
  };
}
