import { DatabaseError } from 'pg';
import { z } from 'zod';
import { isConnectionError } from '../database/connection-error.ts';

/** Codes that any route can return. A route declares its own in `errorCodes`. */
export const COMMON_ERROR_CODES = [
  'invalid_input',
  'unauthenticated',
  'forbidden',
  'teacher_required',
  'not_enrolled',
  'device_not_bound',
  'access_revoked',
  'not_found',
  'payload_too_large',
  'rate_limited',
  'internal_error',
  'service_unavailable',
];

export interface ErrorBody {
  code: string;
  message: string;
  details?: Record<string, unknown>;
}

export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message, details: this.details };
  }
}

export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError(404, 'not_found', `${resourceName} not found for id=${id}`);
}

const MAX_REPORTED_ISSUES = 20;

/** Parses client input, or throws a 400 whose `details.issues` has the path of each fault. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const issues = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(({ path, message }) => ({ path, message }));
  const summary = issues.map(({ path, message }) => `${path.join('.') || 'input'}: ${message}`);
  throw new ApiError(400, 'invalid_input', summary.join('; '), { issues });
}

// The shape of the 4xx errors that Express, its body parsers and `send` raise.
const httpErrorSchema = z.object({
  status: z.number().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
});

const DEADLOCK_DETECTED = '40P01';

export function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (isConnectionError(error)) {
    return new ApiError(503, 'service_unavailable', 'The database is unavailable; retry later');
  }
  if (error instanceof DatabaseError && error.code === DEADLOCK_DETECTED) {
    return new ApiError(503, 'service_unavailable', 'A concurrent change conflicted; retry');
  }
  const httpError = httpErrorSchema.safeParse(error).data;
  if (!httpError) return new ApiError(500, 'internal_error', 'Unexpected server error');
  if (httpError.status === 404) return new ApiError(404, 'not_found', 'File not found');
  if (httpError.status === 413) {
    const maxBytes = httpError.limit;
    return new ApiError(413, 'payload_too_large', `Body exceeds ${maxBytes} bytes`, { maxBytes });
  }
  return new ApiError(httpError.status, 'invalid_input', httpError.message);
}
