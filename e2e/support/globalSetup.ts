import { once } from 'node:events';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import { DEV_PROJECT_DIRECTORY, spawnExpo } from '../../scripts/expoProcess';

const LATEST_BUILD_DIRECTORY = path.join(DEV_PROJECT_DIRECTORY, 'dist/latest');

async function exportWebBuild(outputDirectory: string): Promise<void> {
  const args = ['export', '--platform', 'web', '--no-minify', '--output-dir', outputDirectory];
  const [exitCode] = await once(spawnExpo(args), 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with code ${exitCode}.`);
}

/** Exports the browser preview once per run. E2E_SKIP_BUILD=1 reuses the previous run's export. */
export default async function prepareWebBuild(): Promise<() => Promise<void>> {
  // A directory per run lets two runs overlap in one checkout.
  const buildDirectory = path.join(DEV_PROJECT_DIRECTORY, `dist/run-${process.pid}`);
  if (process.env.E2E_SKIP_BUILD) {
    await cp(LATEST_BUILD_DIRECTORY, buildDirectory, { recursive: true });
  } else {
    await exportWebBuild(buildDirectory);
    await rm(LATEST_BUILD_DIRECTORY, { recursive: true, force: true });
    await cp(buildDirectory, LATEST_BUILD_DIRECTORY, { recursive: true });
  }
  process.env.E2E_BUILD_DIRECTORY = buildDirectory;
  return () => rm(buildDirectory, { recursive: true });
}
