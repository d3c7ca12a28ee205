import { api } from '@/lib/api/client';
import { isRefusal } from '@/lib/api/errors';
import { queryClient } from '@/lib/api/query-client';
import { sessionStore } from '@/lib/session/store';
import { createErrorReply, getRequests, mockRoute, requests } from '../support/mock-api';
import { signIn } from '../support/users';

const captureError = (request) => request.catch((error) => error);

test('a request carries the session token', async () => {
  const user = await signIn();
  mockRoute('GET /me', user);
  await api.get('/me');
  expect(requests[0].token).toBe(`token-${user.id}`);
});

test('a 401 ends the session', async () => {
  await signIn();
  mockRoute('GET /me', createErrorReply(401, 'unauthenticated'));
  await captureError(api.get('/me'));
  expect(sessionStore.getState().user).toBeNull();
});

test('a lost connection keeps the session', async () => {
  const user = await signIn();
  await captureError(api.get('/me'));
  expect(sessionStore.getState().user).toEqual(user);
});

test("a captive portal's 403 is not a refusal, so queues keep their items", async () => {
  mockRoute('GET /health', createErrorReply(403, undefined));
  expect(isRefusal(await captureError(api.get('/health')))).toBe(false);
});

test("a captive portal's page is not a success, so queues keep their items", async () => {
  mockRoute('GET /health', '<html>Top up your balance</html>');
  await expect(api.get('/health')).rejects.toMatchObject({ code: 'service_unavailable' });
});

test('a reply that arrives after another user signed in is discarded', async () => {
  const firstUser = await signIn();
  mockRoute('GET /me', async () => {
    await signIn();
    return firstUser;
  });
  await expect(api.get('/me')).rejects.toMatchObject({ code: 'network_error' });
});

test('a query that needs a session is not retried for a guest', async () => {
  mockRoute('GET /me', createErrorReply(401, 'unauthenticated'));
  await queryClient.prefetchQuery({
    queryKey: ['courses'],
    queryFn: () => api.get('/me'),
  });
  expect(getRequests('GET /me')).toHaveLength(1);
});
