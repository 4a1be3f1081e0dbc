import { OpenApiGeneratorV31, OpenAPIRegistry } from '@asteasolutions/zod-to-openapi';
import type { RouteConfig } from '@asteasolutions/zod-to-openapi';
import { LIMITS } from '../domain/limits.js';
import { PactTypeSchema } from '../modules/pacts/terms-schemas.js';
import { SocketEventsSchema } from '../realtime/events.js';
import { ErrorSchema } from './errors.js';
import type { Route } from './route.js';

function describeBody({ body, form }: Route): NonNullable<RouteConfig['request']>['body'] {
  if (form) return { required: true, content: { 'multipart/form-data': { schema: form } } };
  return body && { required: true, content: { 'application/json': { schema: body } } };
}

function describeRoute(route: Route): RouteConfig {
  const { method, path, operationId, summary, params, query, response } = route;
  const successResponse: RouteConfig['responses'] = response
    ? { 200: { description: 'Success', content: { [route.contentType]: { schema: response } } } }
    : { 204: { description: 'Success' } };
  return {
    method,
    path,
    operationId,
    summary,
    security: route.access === 'public' ? [] : [{ sessionToken: [] }],
    request: { params, query, body: describeBody(route) },
    responses: {
      ...successResponse,
      default: { description: 'Error', content: { 'application/json': { schema: ErrorSchema } } },
    },
  };
}

export function createOpenApiDocument(routes: Route[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'sessionToken', { type: 'http', scheme: 'bearer' });
  for (const route of routes) registry.registerPath(describeRoute(route));

  const generator = new OpenApiGeneratorV31([
    ...registry.definitions,
    SocketEventsSchema,
    PactTypeSchema,
  ]);
  return generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Pawpact API', version: '1.0.0' },
    'x-limits': LIMITS,
  });
}
