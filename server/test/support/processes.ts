import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, vi } from 'vitest';
import { addDays, getUtcDate } from '../../src/domain/dates.js';
import { getSettings, querySql, setTime } from './server.js';

const STARTUP_TIMEOUT_MS = 100_000;

/** The caller must end the process. */
function spawnEntry(file: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', file], {
    env: { PGPASSWORD: process.env.PGPASSWORD, TZ: process.env.TZ, ...settings },
    cwd: new URL('../..', import.meta.url),
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const exitCode = once(child, 'close').then(([code]) => code);
  return {
    exitCode,
    getOutput: () => output,
    /** Returns the exit code. */
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
    async waitForUrl() {
      await vi.waitFor(() => expect(output).toContain('listening'), STARTUP_TIMEOUT_MS);
      return `http://127.0.0.1:${/(?:"port":|localhost:)(\d+)/.exec(output)?.[1]}`;
    },
  };
}

/** Runs an entry point for the current test. */
export function runEntry(file: string, settings: Record<string, string>) {
  const entry = spawnEntry(file, settings);
  onTestFinished(() => entry.stop());
  return entry;
}

/** Runs the production entry on the test's database. The caller must end the process. */
export function spawnServer(settings = {}) {
  return spawnEntry('src/main.ts', { ...getSettings(), LOG_LEVEL: 'info', ...settings });
}

/** Like `spawnServer`, for the current test. */
export async function startServerProcess(settings = {}) {
  const entry = spawnServer(settings);
  onTestFinished(() => entry.stop());
  return { ...entry, url: await entry.waitForUrl() };
}

/**
 * A process reads the system clock. A round that is started `dayCount` days before it has the same
 * closed windows at any time of day.
 */
export function setTimeDaysAgo(dayCount: number) {
  setTime(`${addDays(getUtcDate(new Date()), -dayCount)}T05:00:00Z`);
}

/** Makes one of the running workers run the settle job now. */
export async function queueSettleJob() {
  await querySql(`SELECT graphile_worker.add_job('settle', max_attempts => 1)`);
}
