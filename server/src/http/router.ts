import { Router } from 'express';
import type { Dependencies } from '../dependencies.js';
import { sendErrorPage } from './error-page.js';
import { createErrorHandler } from './errors.js';
import type { Route } from './route.js';

export function createRouter(dependencies: Dependencies, routes: Route[]): Router {
  const router = Router();
  for (const route of routes) {
    const expressPath = route.path.replaceAll(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, (request, response) =>
      route.serve(dependencies, request, response),
    );
    if (route.contentType === 'text/html') {
      // Mounted on the prefix, because a parameter that cannot be decoded matches no route.
      const prefix = route.path.replace(/\/\{.*/, '');
      router.use(prefix, createErrorHandler(dependencies.logger, sendErrorPage));
    }
  }
  return router;
}
