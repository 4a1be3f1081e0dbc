import type { Request, Response } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { authenticateCaller, type Access, type CallerByAccess } from './access.js';
import type { RateLimitName } from './rate-limits.js';
import { parseInput } from './validation.js';

export interface RouteSpec<
  Level extends Access = Access,
  Params extends z.ZodObject = z.ZodObject,
  Query extends z.ZodObject = z.ZodObject,
  Body extends z.ZodType = z.ZodType,
  Result extends z.ZodType = z.ZodType,
> {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** OpenAPI path template, such as `/pacts/{pactId}`. */
  path: string;
  operationId: string;
  summary: string;
  access: Level;
  /** Counted per user, or per IP address on a public route. */
  rateLimit?: RateLimitName;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Without a schema, the route responds with 204. Responses are not validated at run time. */
  response?: Result;
}

export interface RouteInput<Level extends Access, Params, Query, Body> {
  dependencies: Dependencies;
  caller: CallerByAccess[Level];
  params: z.output<Params>;
  query: z.output<Query>;
  body: z.output<Body>;
}

export interface Route extends RouteSpec {
  /** Of a successful response. */
  contentType: 'application/json' | 'text/html' | 'image/jpeg';
  /** The parts of a multipart body. */
  form?: z.ZodObject;
  serve: (dependencies: Dependencies, request: Request, response: Response) => Promise<void>;
}

/** Authenticates, applies the rate limit and validates, in that order. */
export async function readInput<
  Level extends Access,
  Params extends z.ZodObject,
  Query extends z.ZodObject,
  Body extends z.ZodType,
>(
  spec: RouteSpec<Level, Params, Query, Body>,
  dependencies: Dependencies,
  request: Request,
): Promise<RouteInput<Level, Params, Query, Body>> {
  const caller = await authenticateCaller(dependencies, spec.access, request);
  if (spec.rateLimit) {
    await dependencies.rateLimiter.consume(spec.rateLimit, caller?.id ?? String(request.ip));
  }
  // A part without a schema is undefined, and its default type parameter exposes no field.
  return {
    dependencies,
    caller,
    params: (spec.params && parseInput(spec.params, request.params)) as z.output<Params>,
    query: (spec.query && parseInput(spec.query, request.query)) as z.output<Query>,
    body: (spec.body && parseInput(spec.body, request.body)) as z.output<Body>,
  };
}

/** Declares a JSON route. Its schemas drive validation, the handler's types and openapi.json. */
export function defineRoute<
  Level extends Access,
  Params extends z.ZodObject = never,
  Query extends z.ZodObject = never,
  Body extends z.ZodType = never,
  Result extends z.ZodType = z.ZodVoid,
>(
  spec: RouteSpec<Level, Params, Query, Body, Result> & {
    handle: (input: RouteInput<Level, Params, Query, Body>) => Promise<z.output<NoInfer<Result>>>;
  },
): Route {
  return {
    ...spec,
    contentType: 'application/json',
    async serve(dependencies, request, response) {
      const result = await spec.handle(await readInput(spec, dependencies, request));
      if (spec.response) response.json(result);
      else response.status(204).end();
    },
  };
}

export interface Page {
  status: number;
  html: string;
}

/** Declares a public HTML page. */
export function definePage<Params extends z.ZodObject = never>(
  page: Pick<RouteSpec, 'path' | 'operationId' | 'summary' | 'rateLimit'> & {
    params?: Params;
    render: (input: RouteInput<'public', Params, z.ZodObject, z.ZodType>) => Page | Promise<Page>;
  },
): Route {
  const spec = { ...page, method: 'get', access: 'public', response: z.string() } as const;
  return {
    ...spec,
    contentType: 'text/html',
    async serve(dependencies, request, response) {
      const { status, html } = await page.render(await readInput(spec, dependencies, request));
      response.status(status).type('html').send(html);
    },
  };
}
