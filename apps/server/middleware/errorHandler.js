import { convertToApiError } from '../lib/errorConversion.js';
import { NotFoundError } from '../lib/errors.js';

export function handleUnknownRoute(request) {
  throw new NotFoundError('ROUTE_NOT_FOUND', `${request.method} ${request.path} is not a route`);
}

export function handleError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }

  const apiError = convertToApiError(error, request.dependencies.logger);
  if (apiError.retryAfterSeconds) {
    response.set('Retry-After', apiError.retryAfterSeconds);
  }
  // A media response has set its own caching by the time its Range header is refused.
  response.set('Cache-Control', 'no-store');
  response.status(apiError.status).type('json').json({ error: apiError });
}
