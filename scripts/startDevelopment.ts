import { lanNetwork } from 'lan-network';

import { startDevServer } from './devServerProcess';
import { spawnExpo } from './expoProcess';

const DEFAULT_API_PORT = '4000';

async function startDevelopment(): Promise<void> {
  const apiPort = process.env.PORT ?? DEFAULT_API_PORT;
  // Invite links are opened on phones, where localhost is not this machine.
  const { address } = await lanNetwork({ noDhcp: true });
  const publicUrl = process.env.PUBLIC_URL ?? `http://${address}:${apiPort}`;

  const serverProcess = await startDevServer({ PORT: apiPort, PUBLIC_URL: publicUrl }, (text) =>
    process.stdout.write(text),
  );
  const expoProcess = spawnExpo(['start', '--dev-client', ...process.argv.slice(2)], {
    EXPO_PUBLIC_API_PORT: apiPort,
  });
  for (const childProcess of [serverProcess, expoProcess]) {
    childProcess.once('exit', (exitCode) => process.exit(exitCode ?? 0));
  }
}

// Both child processes are stopped by `exit` listeners, which a signal's default action would skip.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.once(signal, () => process.exit());

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
