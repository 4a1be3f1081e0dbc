import { Logger as WorkerLogger, run, type Runner } from 'graphile-worker';
import type { Dependencies } from '../dependencies.js';
import { settle } from './settle.js';

/** Runs `settle` each minute, on one of the instances that share the database. */
export function startWorker(dependencies: Dependencies): Promise<Runner> {
  const { config, logger } = dependencies;
  return run({
    connectionString: config.DATABASE_URL,
    concurrency: 1,
    maxPoolSize: 2,
    noHandleSignals: true,
    // A failed run needs no retry, because the next minute's run finds the same work.
    crontab: '* * * * * settle ?max=1',
    taskList: { settle: () => settle(dependencies) },
    logger: new WorkerLogger(() => (level, message) => {
      if (level === 'error') logger.error({ error: message }, 'Job worker failed');
      else logger.debug(message);
    }),
  });
}
