import { type AxiosResponse, create } from 'axios';
import { getDeviceServices } from '../device/services';
import { endSession, sessionStore } from '../session/store';
import { ApiError } from './errors';
import type { Method, PathFor, Reply, RequestInput } from './types';

const DEFAULT_TIMEOUT_MS = 20_000;

export const httpClient = create({ validateStatus: () => true });

interface RequestOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
}

interface UntypedInput extends RequestOptions {
  path?: Record<string, string | number>;
  query?: object;
  body?: unknown;
  contentType?: string;
}

/** Makes a path that the server returned, such as a stream URL, absolute. */
export function resolveApiUrl(path: string): string {
  return getDeviceServices().apiBaseUrl + path;
}

export function getAuthorizationHeaders(): Record<string, string> {
  const { token } = sessionStore.getState();
  return token ? { Authorization: `Bearer ${token}` } : {};
}

function createResponseError({ status, data }: AxiosResponse): ApiError {
  if (typeof data?.code === 'string') {
    return new ApiError(status, data.code, data.message, data.details);
  }
  // A reply without our error format came from a proxy or a captive portal, so it can be retried.
  return new ApiError(503, 'service_unavailable', `Unexpected reply with status=${status}`);
}

async function sendRequest(
  method: Method,
  template: string,
  { path = {}, query, body, contentType, signal, timeoutMs }: UntypedInput = {},
): Promise<unknown> {
  const { token } = sessionStore.getState();
  const url = template.replace(/{(\w+)}/g, (_, name) => encodeURIComponent(String(path[name])));
  const response = await httpClient
    .request({
      method,
      url: resolveApiUrl(url),
      params: query,
      data: body,
      headers: {
        ...getAuthorizationHeaders(),
        ...(contentType && { 'Content-Type': contentType }),
      },
      signal,
      timeout: timeoutMs ?? DEFAULT_TIMEOUT_MS,
    })
    .catch((error: Error) => {
      throw new ApiError(0, 'network_error', `${method} ${template} failed: ${error.message}`);
    });

  // A reply for the previous user must not reach the current user's cache or screens.
  if (token !== sessionStore.getState().token) {
    throw new ApiError(0, 'network_error', `The session changed during ${method} ${template}`);
  }
  // A carrier's captive portal can answer any request with a page and a 200.
  const isHtml = typeof response.data === 'string' && /^\s*</.test(response.data);
  if (response.status < 300 && !isHtml) return response.data;
  const error = createResponseError(response);
  if (error.code === 'unauthenticated' && token) await endSession();
  throw error;
}

type RequestFunction<M extends Method> = <Path extends PathFor<M>>(
  path: Path,
  ...input: object extends RequestInput<M, Path>
    ? [(RequestInput<M, Path> & RequestOptions)?]
    : [RequestInput<M, Path> & RequestOptions]
) => Promise<Reply<M, Path>>;

function createRequestFunction<M extends Method>(method: M): RequestFunction<M> {
  return ((path: string, input?: UntypedInput) =>
    sendRequest(method, path, input)) as RequestFunction<M>;
}

/**
 * The API, typed from the OpenAPI file. Rejects with an ApiError.
 * Example: `api.get('/courses/{id}', { path: { id } })`.
 */
export const api = {
  get: createRequestFunction('get'),
  post: createRequestFunction('post'),
  put: createRequestFunction('put'),
  patch: createRequestFunction('patch'),
  delete: createRequestFunction('delete'),
};
