import type { ErrorRequestHandler } from 'express';
import { convertToApiError } from './errors.ts';

export const handleError: ErrorRequestHandler = (error, request, response, _next) => {
  const apiError = convertToApiError(error);
  if (apiError.status >= 500) request.log.error({ err: error }, 'Request failed');
  if (response.headersSent) {
    response.destroy();
    return;
  }
  const retryAfterSec = apiError.details?.retryAfterSec;
  if (retryAfterSec !== undefined) response.set('Retry-After', String(retryAfterSec));
  response.status(apiError.status).type('json').json(apiError.toBody());
};
