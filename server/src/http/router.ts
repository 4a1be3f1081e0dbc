import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import type { Route } from './route.js';

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) =>
      route.serve(dependencies, request, response),
    );
  }
  return router;
}
