import { API_VERSION_HEADER } from '@pipit/domain/common';
import express from 'express';
import helmet from 'helmet';
import { handleError, handleUnknownRoute } from './middleware/errorHandler.js';
import { parseJsonBody } from './middleware/jsonBody.js';
import { logRequest } from './middleware/requestLogger.js';
import { apiRouter } from './routes/index.js';

/**
 * Returns the Express application. `dependencies` holds the result of `openDependencies`, plus
 * `realtime`, `bookingProvider`, `mailer` and `identityProviders`. Controllers read it from
 * `request.dependencies` and pass it to services.
 */
export function createApp(dependencies) {
  const app = express();
  app.request.dependencies = dependencies;
  app.set('trust proxy', dependencies.config.trustedProxyCount);
  app.set('etag', false);

  app.use(logRequest, helmet(), (request, response, next) => {
    response.setHeader(API_VERSION_HEADER, '1');
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(parseJsonBody);
  app.use(apiRouter);
  app.use(handleUnknownRoute, handleError);

  return app;
}
