import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';
import type { Context } from './context.ts';
import { routes } from './features/index.ts';
import { addRoute } from './http/add-route.ts';
import { handleError } from './http/error-handler.ts';
import { ApiError } from './http/errors.ts';
import { createRequestLogger } from './http/request-logger.ts';

/** `middleware` runs before the routes. The dev entry point adds its own routes with it. */
export function createApp(context: Context, middleware?: RequestHandler): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger), helmet());
  app.use((_request, response, next) => {
    // Replies are private to a user. Media routes override this.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  if (middleware) app.use(middleware);

  for (const route of routes) addRoute(app, context, route);
  app.use((request) => {
    throw new ApiError(404, 'not_found', `No route for ${request.method} ${request.path}`);
  });
  app.use(handleError);
  return app;
}
