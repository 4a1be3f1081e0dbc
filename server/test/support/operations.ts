import { readFileSync } from 'node:fs';
import { routes } from '../../src/routes.js';

type Paths = Record<string, Record<string, { security: unknown[] }>>;

const { paths }: { paths: Paths } = JSON.parse(
  readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8'),
);

/** Every operation of openapi.json, with the declaration of its route. */
export const operations = Object.entries(paths).flatMap(([path, methods]) =>
  Object.entries(methods).map(([method, { security }]) => {
    const route = routes.find((item) => item.path === path && item.method === method);
    if (!route) throw new Error(`openapi.json lists ${method} ${path}, which has no route`);
    return { ...route, isPublic: security.length === 0 };
  }),
);
