import { readFileSync, writeFileSync } from 'node:fs';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_PATH = 'src/shared/api/limits.gen.ts';

const openApiDocument: { 'x-limits'?: Record<string, number> } = JSON.parse(
  readFileSync(OPENAPI_PATH, 'utf8'),
);
const limits = openApiDocument['x-limits'];
if (!limits) throw new Error(`${OPENAPI_PATH} has no x-limits extension.`);

writeFileSync(
  OUTPUT_PATH,
  `// Generated from ${OPENAPI_PATH} by \`npm run api:generate\`. Do not edit.\n\n` +
    `export const LIMITS = ${JSON.stringify(limits, null, 2)} as const;\n`,
);
