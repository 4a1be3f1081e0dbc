import { expect, test } from 'vitest';
import { routes } from '../../src/routes.js';
import { createSampleRequest } from '../support/sample-requests.js';
import { setUpServer } from '../support/server.js';

setUpServer();

function reviveInstant(_key: string, value: unknown) {
  const isInstant = typeof value === 'string' && /^\d{4}-\d\d-\d\dT[\d:.]+Z$/.test(value);
  return isInstant ? new Date(value) : value;
}

// The server does not validate its responses, and SQL rows are typed only by declaration.
test.each(routes.filter((route) => route.response && route.contentType === 'application/json'))(
  '$operationId responds with exactly the fields of its schema',
  async (route) => {
    const { user, path, body } = await createSampleRequest(route);
    const response = await user.send(route.method, path, body).expect(200);
    const responseBody = JSON.parse(response.text, reviveInstant);
    expect(responseBody).toEqual(route.response?.parse(responseBody));
  },
);

test.each(routes.filter((route) => !route.response && !route.form))(
  '$operationId responds with 204',
  async (route) => {
    const { user, path, body } = await createSampleRequest(route);
    expect((await user.send(route.method, path, body)).status).toBe(204);
  },
);

test.each(routes.filter((route) => route.contentType === 'text/html'))(
  '$operationId responds with an HTML page',
  async (route) => {
    const { user, path } = await createSampleRequest(route);
    const response = await user.send('get', path);
    expect(response).toMatchObject({ status: 200, type: 'text/html' });
  },
);
