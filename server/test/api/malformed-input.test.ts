import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { LIMITS } from '../../src/domain/limits.js';
import { expectError } from '../support/client.js';
import { operations } from '../support/operations.js';
import { createSampleRequest } from '../support/sample-requests.js';
import { querySql, server, setUpServer } from '../support/server.js';
import { createUser } from '../support/users.js';

setUpServer();

/** Of every JSON type, and at the edges of what JavaScript and PostgreSQL can represent. */
const EXTREME_VALUES = [
  ...[null, true, [], [[]], { length: 1 }],
  ...[-1, 0.5, 2 ** 31, 1e308],
  ...['', 'x'.repeat(5000), '0000', '9999', '9999-12', '9999-12-31'],
  ...['1970-01-01T00:00:00+23:59', '9999-12-31T23:59:59.999-23:59'],
];

/** One copy of `value` for each of its scalars, with that scalar replaced. */
function listVariants(
  value: unknown,
  replace: (scalar: unknown) => unknown[],
  path: string[] = [],
): { field: string; body: unknown }[] {
  if (typeof value !== 'object' || value === null) {
    return replace(value).map((body) => ({ field: path.join('.'), body }));
  }
  return Object.entries(value).flatMap(([key, child]) =>
    listVariants(child, replace, [...path, key]).map(({ field, body }) => ({
      field,
      body: Object.assign(structuredClone(value), { [key]: body }),
    })),
  );
}

/** Returns the requests that failed on the server, or whose response shows its internals. */
async function listFaults(
  sample: Awaited<ReturnType<typeof createSampleRequest>>,
  method: (typeof operations)[number]['method'],
  requests: { path: string; body?: unknown }[],
) {
  const faults = [];
  for (const request of requests) {
    await querySql('DELETE FROM rate_limits');
    const { status, text = '' } = await sample.user.send(
      method,
      request.path,
      request.body as object,
    );
    if (status >= 500 || /node_modules|\.ts:\d|SELECT /.test(text)) faults.push({ request, text });
  }
  return faults;
}

describe.each(operations.filter((route) => route.body))('the body of $operationId', (route) => {
  test('names the text field that contains a NUL character', async () => {
    const sample = await createSampleRequest(route);
    const addNul = (scalar: unknown) => (typeof scalar === 'string' ? [`${scalar}\0`] : []);
    const variants = listVariants(sample.body, addNul);
    const errors = [];
    for (const { body } of variants) {
      const response = await sample.user.send(route.method, sample.path, body as object);
      errors.push([response.status, response.body.field]);
    }
    expect(errors).toEqual(variants.map(({ field }) => [400, field]));
  });

  test('names an unknown field', async () => {
    const { user, path, body } = await createSampleRequest(route);
    const response = await user.send(route.method, path, { ...body, weightKg: 78 });
    expectError(response, 400, 'invalid_request', 'weightKg');
  });

  test('causes no server error with any extreme value', async () => {
    const sample = await createSampleRequest(route);
    const variants = listVariants(sample.body, () => EXTREME_VALUES);
    // With the sample's id, every request after the first success would be a resend.
    const requests = variants.map(({ field, body }) => ({
      path: sample.path,
      body: field !== 'id' && Object.hasOwn(body, 'id') ? { ...body, id: randomUUID() } : body,
    }));
    expect(await listFaults(sample, route.method, requests)).toEqual([]);
  });
});

test.each(operations.filter((route) => route.params && route.contentType !== 'text/html'))(
  '$operationId names a malformed path parameter',
  async (route) => {
    const { user, body, buildPath } = await createSampleRequest(route);
    for (const name of Object.keys(route.params?.shape ?? {})) {
      const response = await user.send(route.method, buildPath({ [name]: 'x%00' }), body);
      expectError(response, 400, 'invalid_request', name);
    }
  },
);

test.each(operations.filter((route) => route.params || route.query))(
  'the URL of $operationId causes no server error with any extreme value',
  async (route) => {
    const sample = await createSampleRequest(route);
    const paths = EXTREME_VALUES.map(String).flatMap((value) => [
      ...Object.keys(route.params?.shape ?? {}).map((name) =>
        sample.buildPath({ [name]: encodeURIComponent(value) }),
      ),
      ...Object.keys(route.query?.shape ?? {}).map((name) => {
        const url = new URL(sample.path, server.url);
        url.searchParams.set(name, value);
        return url.pathname + url.search;
      }),
    ]);
    const requests = paths.map((path) => ({ path, body: sample.body }));
    expect(await listFaults(sample, route.method, requests)).toEqual([]);
  },
);

describe.each(operations.filter((route) => route.method !== 'get'))('$operationId', (route) => {
  test('refuses a body that is not JSON', async () => {
    const user = await createUser();
    expectError(await user.send(route.method, route.path, '{"id":'), 400, 'invalid_request');
  });

  test('refuses an oversized body', async () => {
    const user = await createUser();
    const body = { id: 'x'.repeat(LIMITS.requestBodyBytes) };
    expectError(await user.send(route.method, route.path, body), 413, 'payload_too_large');
  });
});
