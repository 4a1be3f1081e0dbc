import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import path from 'node:path';

const SERVER_DIRECTORY = path.join(__dirname, '../server');

/** Starts the server's dev entry and resolves when it listens. `onOutput` gets stdout and stderr. */
export async function startDevServer(
  settings: Record<string, string>,
  onOutput: (text: string) => void,
): Promise<ChildProcess> {
  if (!existsSync(path.join(SERVER_DIRECTORY, 'node_modules'))) {
    throw new Error('The server packages are missing. Run: npm ci --prefix server');
  }
  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  process.once('exit', () => serverProcess.kill());
  serverProcess.stdout.setEncoding('utf8').on('data', onOutput);
  serverProcess.stderr.setEncoding('utf8').on('data', onOutput);

  await new Promise<void>((resolve, reject) => {
    serverProcess.stdout.on('data', (text: string) => {
      if (text.includes('listening')) resolve();
    });
    serverProcess.once('close', (exitCode) => {
      reject(new Error(`The server exited with code ${exitCode} before it was ready.`));
    });
  });
  return serverProcess;
}

export async function stopDevServer(serverProcess: ChildProcess): Promise<void> {
  if (serverProcess.kill()) await once(serverProcess, 'exit');
}
