import express, { type Express } from 'express';
import helmet from 'helmet';
import type { Dependencies } from './dependencies.js';
import { ApiError } from './domain/errors.js';
import { LIMITS } from './domain/limits.js';
import { createErrorHandler } from './http/errors.js';
import { createRouter } from './http/router.js';
import { routes } from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const app = express();
  app.set('trust proxy', dependencies.config.TRUST_PROXY);
  // Responses are private and depend on the time, so no HTTP cache may keep or revalidate them.
  app.set('etag', false);
  app.use(helmet(), (_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });
  app.use(express.json({ limit: LIMITS.requestBodyBytes }));
  app.use(createRouter(dependencies, routes));
  app.use(() => {
    throw new ApiError('not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(dependencies.logger));
  return app;
}
