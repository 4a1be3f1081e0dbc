import supertest from 'supertest';
import { expect } from 'vitest';
import { server } from './server.js';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

export function createClient(token?: string, url?: string) {
  function send(method: Method, path: string, body?: object | string) {
    const request = supertest(url ?? server.url)[method](path);
    if (token) request.auth(token, { type: 'bearer' });
    return body === undefined ? request : request.type('json').send(body);
  }

  async function fetchBody(method: Method, path: string, body?: object) {
    const response = await send(method, path, body);
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${response.text}`);
    return response.body;
  }

  return {
    /** Returns the response, whatever its status. */
    send,
    // These return the body, and throw unless the request succeeded.
    get: (path: string) => fetchBody('get', path),
    post: (path: string, body?: object) => fetchBody('post', path, body),
    put: (path: string, body?: object) => fetchBody('put', path, body),
    patch: (path: string, body: object) => fetchBody('patch', path, body),
    delete: (path: string) => fetchBody('delete', path),
  };
}

export const anonymous = createClient();

export function expectError(
  response: supertest.Response,
  status: number,
  code: string,
  field?: string,
) {
  const expectedBody = { code, message: expect.any(String), ...(field && { field }) };
  expect({ status: response.status, body: response.body }).toMatchObject({
    status,
    body: expectedBody,
  });
}

/** The error code, or `ok`, of each concurrent response, sorted. */
export async function listOutcomes(requests: PromiseLike<supertest.Response>[]) {
  const responses = await Promise.all(requests);
  return responses.map((response) => (response.ok ? 'ok' : response.body.code)).sort();
}
