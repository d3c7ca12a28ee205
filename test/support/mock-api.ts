import { onlineManager } from '@tanstack/react-query';
import { httpClient } from '@/lib/api/client';

const handlers = new Map();

/** Every request since the test began, as `{ route, query, body, token }`. */
export const requests = [];

class ErrorReply {
  constructor(status, code, details) {
    this.status = status;
    this.data = { code, message: code, details };
  }
}

export function createErrorReply(status, code, details?) {
  return new ErrorReply(status, code, details);
}

/**
 * Answers a route, such as 'GET /courses/1', with `reply`: a body, an error reply, or a function
 * from the request to either. A function that throws is a lost connection, as is an unmocked route.
 */
export function mockRoute(route, reply) {
  handlers.set(route, typeof reply === 'function' ? reply : () => reply);
}

export function getRequests(route) {
  return requests.filter((request) => request.route === route);
}

export function resetMockApi() {
  handlers.clear();
  requests.length = 0;
  httpClient.defaults.adapter = async (config) => {
    if (!onlineManager.isOnline()) throw new Error('Network Error');
    const request = {
      route: `${config.method.toUpperCase()} ${new URL(config.url).pathname}`,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      token: config.headers.Authorization?.replace('Bearer ', ''),
    };
    requests.push(request);
    if (!handlers.has(request.route)) throw new Error(`No mock for route=${request.route}`);
    const reply = await handlers.get(request.route)(request);
    const { status, data } = reply instanceof ErrorReply ? reply : { status: 200, data: reply };
    return { status, data, headers: {}, config };
  };
}
