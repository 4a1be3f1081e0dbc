import { writeFile } from 'node:fs/promises';
import { createOpenApiDocument } from '../src/http/openapi.js';
import { routes } from '../src/routes.js';

const document = JSON.stringify(createOpenApiDocument(routes), null, 2);
await writeFile(new URL('../openapi.json', import.meta.url), `${document}\n`);
