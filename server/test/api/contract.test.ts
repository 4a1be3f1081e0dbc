import { expect, test } from 'vitest';
import { z } from 'zod';
import { routes } from '../../src/routes.js';
import { operations } from '../support/operations.js';
import { createSampleRequest } from '../support/sample-requests.js';
import { setUpServer } from '../support/server.js';

setUpServer();

/** The schema of the serialized response: a Date is a string, and no other field is allowed. */
function toJsonSchema(schema: z.ZodType) {
  const jsonSchema = z.toJSONSchema(schema, {
    unrepresentable: 'any',
    override({ zodSchema, jsonSchema: field }) {
      if (zodSchema instanceof z.ZodDate) Object.assign(field, z.toJSONSchema(z.iso.datetime()));
    },
  });
  return z.fromJSONSchema(jsonSchema);
}

test('openapi.json lists every route', () => {
  expect(operations).toHaveLength(routes.length);
});

// The server does not validate its responses, and SQL rows are typed only by declaration.
test.each(operations.filter((route) => route.response && route.contentType === 'application/json'))(
  '$operationId responds with exactly the fields of its schema',
  async (route) => {
    const { user, path, body } = await createSampleRequest(route);
    const response = await user.send(route.method, path, body).expect(200);
    expect(toJsonSchema(route.response!).parse(response.body)).toEqual(response.body);
  },
);

test.each(operations.filter((route) => !route.response && !route.form))(
  '$operationId responds with 204',
  async (route) => {
    const { user, path, body } = await createSampleRequest(route);
    expect((await user.send(route.method, path, body)).status).toBe(204);
  },
);

test.each(operations.filter((route) => route.contentType === 'text/html'))(
  '$operationId responds with an HTML page',
  async (route) => {
    const { user, path } = await createSampleRequest(route);
    const response = await user.send('get', path);
    expect(response).toMatchObject({ status: 200, type: 'text/html' });
  },
);
