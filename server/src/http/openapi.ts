import {
  OpenApiGeneratorV31,
  OpenAPIRegistry,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { COMMON_ERROR_CODES } from './errors.ts';
import type { Authentication, Route } from './route.ts';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

const SECURITY: Record<Authentication, RouteConfig['security']> = {
  none: [],
  optional: [{}, { bearer: [] }],
  user: [{ bearer: [] }],
  teacher: [{ bearer: [] }],
};

function describeBody(route: Route): NonNullable<RouteConfig['request']>['body'] {
  if (route.body)
    return { required: true, content: { 'application/json': { schema: route.body } } };
  if (!route.binaryBodyTypes) return undefined;
  const entries = route.binaryBodyTypes.map((contentType) => [contentType, BINARY_CONTENT]);
  return { required: true, content: Object.fromEntries(entries) };
}

function describeSuccess(route: Route): RouteConfig['responses'] {
  const description = 'Success';
  if (route.reply) {
    const content = { 'application/json': { schema: route.reply } };
    return { [route.status ?? 200]: { description, content } };
  }
  if (!route.rawReplyType) return { 204: { description } };
  return { 200: { description, content: { [route.rawReplyType]: BINARY_CONTENT } } };
}

/** `socketSchemas` are the Socket.IO payloads, which are published as components. */
export function createOpenApiDocument(routes: Route[], socketSchemas: z.ZodType[]): object {
  const errorCodes = new Set([
    ...COMMON_ERROR_CODES,
    ...routes.flatMap((route) => route.errorCodes ?? []),
  ]);
  const errorSchema = z
    .object({
      code: z.enum([...errorCodes]).meta({ id: 'ErrorCode' }),
      message: z.string(),
      details: z.record(z.string(), z.unknown()).optional(),
    })
    .meta({ id: 'Error' });

  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  for (const route of routes) {
    registry.registerPath({
      operationId: route.operationId,
      summary: route.summary,
      method: route.method,
      path: route.path.replace(/:(\w+)/g, '{$1}'),
      security: SECURITY[route.auth],
      request: { params: route.params, query: route.query, body: describeBody(route) },
      responses: {
        ...describeSuccess(route),
        default: {
          description: ['A common error', ...(route.errorCodes ?? [])].join(', '),
          content: { 'application/json': { schema: errorSchema } },
        },
      },
    });
  }
  return new OpenApiGeneratorV31([...registry.definitions, ...socketSchemas]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Mirqat API', version: '1.0.0' },
  });
}
