// Fails if a bundle holds development or test code. The arguments are the bundles' source maps.
import { readFileSync } from 'node:fs';

type SourceMap = { sources: string[]; sourcesContent: (string | null)[] };

const DEVELOPMENT_PATH = /^\/(dev|e2e|scripts|server|test)\/|^\/src\/.*\.test\.tsx?$/;
const APP_PATH = /^\/(index\.ts$|app\/|src\/)/;

/** A route of the dev server, such as its test login, or a switch that could select a stand-in. */
const DEVELOPMENT_CODE = /['"`}]\/dev\b|\b__DEV__\b|\bNODE_ENV\b/;

function listViolations({ sources, sourcesContent }: SourceMap): string[] {
  if (!sources.includes('/index.ts')) return ['/index.ts is missing, so no path can be checked'];
  return sources.flatMap((source, index) => {
    if (DEVELOPMENT_PATH.test(source)) return [`${source} is not production code`];
    const match = APP_PATH.test(source) && DEVELOPMENT_CODE.exec(sourcesContent[index] ?? '');
    return match ? [`${source} contains ${match[0]}`] : [];
  });
}

for (const sourceMapPath of process.argv.slice(2)) {
  const sourceMap: SourceMap = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const violations = listViolations(sourceMap);
  console.log(
    `${sourceMapPath}: ${sourceMap.sources.length} modules, ${violations.length} violations`,
  );
  violations.forEach((violation) => console.error(`  ${violation}`));
  if (violations.length > 0) process.exitCode = 1;
}
