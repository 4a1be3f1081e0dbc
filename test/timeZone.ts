import { runInThisContext } from 'node:vm';

/** Jest gives a test a copy of `process.env`, and only the real one changes the zone of `Date`. */
const hostEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');

/** Runs the tests of the enclosing `describe` in `timeZone`. */
export function setSuiteTimeZone(timeZone: string): void {
  const previousTimeZone = hostEnvironment.TZ;
  beforeAll(() => void (hostEnvironment.TZ = timeZone));
  afterAll(() => void (hostEnvironment.TZ = previousTimeZone));
}
