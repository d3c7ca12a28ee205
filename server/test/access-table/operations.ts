import { chatSocketEvents } from '../../src/features/chat/socket-events.ts';
import { routes } from '../../src/features/index.ts';
import { connectSocket } from '../support/sockets.ts';

const STATUS_BY_SOCKET_ERROR = {
  invalid_input: 400,
  image_unknown: 400,
  unauthenticated: 401,
  device_not_bound: 403,
  access_revoked: 403,
  not_enrolled: 403,
  not_found: 404,
};

function sendRequest(route, user, { params = {}, query = {}, body, bytes }) {
  const url = route.path.replace(/:(\w+)/g, (_, name) => encodeURIComponent(params[name]));
  const request = user.api[route.method](url).query(query);
  if (bytes)
    return request
      .type(route.binaryBodyTypes?.[0] ?? 'json')
      .serialize((data) => data)
      .send(bytes);
  return body === undefined ? request : request.type('json').send(JSON.stringify(body));
}

/** Reports the acknowledgement, or a refused handshake, in the form of an HTTP reply. */
async function sendEvent(event, server, user, payload) {
  const { error } = await connectSocket(server, user).then(
    (socket) => socket.emitWithAck(event.name, payload).finally(() => socket.close()),
    (refusal) => ({ error: refusal.data }),
  );
  return { status: error ? (STATUS_BY_SOCKET_ERROR[error.code] ?? 500) : 200, body: error };
}

/** Every route and socket event, with its input schemas and one way to call it. */
export const OPERATIONS = [
  ...routes.map((route) => ({
    name: route.operationId,
    route,
    schemas: { params: route.params, query: route.query, body: route.body },
    send: (_server, user, request) => sendRequest(route, user, request),
  })),
  ...chatSocketEvents.map((event) => ({
    name: event.name,
    schemas: { body: event.payload },
    send: (server, user, request) => sendEvent(event, server, user, request.body),
  })),
];

export function findOperation(rowName) {
  return OPERATIONS.find(({ name }) => name === rowName.split('/')[0]);
}
