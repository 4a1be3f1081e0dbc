import { spawn, type ChildProcess } from 'node:child_process';
import path from 'node:path';

export const DEV_PROJECT_DIRECTORY = path.join(__dirname, '../dev');

/** Without these settings Expo CLI contacts its servers and downloads the desktop debugger. */
const OFFLINE_SETTINGS = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs Expo CLI in the dev/ project, attached to this terminal. */
export function spawnExpo(args: string[], settings: Record<string, string> = {}): ChildProcess {
  const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: { ...OFFLINE_SETTINGS, ...process.env, ...settings },
    stdio: 'inherit',
  });
  process.once('exit', () => expoProcess.kill());
  return expoProcess;
}
