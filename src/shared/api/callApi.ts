import { httpClient } from './httpClient';
import type { paths } from './schema.gen';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';

type PathWith<M extends Method> = {
  [P in keyof paths]: paths[P][M] extends { responses: unknown } ? P : never;
}[keyof paths];

type Json<Body> = { content: { 'application/json': Body } };

type RequestOf<Operation> = (Operation extends { parameters: infer Parameters }
  ? Parameters
  : never) &
  (Operation extends { requestBody: Json<infer Body> } ? { body: Body } : { body?: never });

type ResponseOf<Operation> = Operation extends {
  responses: { 200: Json<infer Body> } | { 201: Json<infer Body> };
}
  ? Body
  : void;

type RequestParts = { path?: Record<string, string>; query?: object; body?: unknown };

/** Calls one operation of the OpenAPI file, which supplies the request and response types. */
export async function callApi<M extends Method, P extends PathWith<M>>(
  method: M,
  pathTemplate: P,
  request: RequestOf<paths[P][M]>,
): Promise<ResponseOf<paths[P][M]>> {
  const { path = {}, query, body } = request as RequestParts;
  const url = Object.entries(path).reduce<string>(
    (result, [name, value]) => result.replace(`{${name}}`, encodeURIComponent(value)),
    pathTemplate,
  );
  const response = await httpClient.request<ResponseOf<paths[P][M]>>({
    method,
    url,
    params: query,
    data: body,
  });
  return response.data;
}
