import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Logs the route pattern, never the URL or headers: those hold tokens, codes and search terms. */
export function createRequestLogger(logger: Logger): RequestHandler {
  const describeRequest = (request: Request, response: Response, durationMs: number): object => ({
    method: request.method,
    route: request.route?.path,
    status: response.statusCode,
    durationMs,
  });
  return pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    genReqId: (_request, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: (request, response, { responseTime }) =>
      describeRequest(request, response, responseTime),
    customErrorObject: (request, response, _error, { responseTime }) =>
      describeRequest(request, response, responseTime),
  });
}
