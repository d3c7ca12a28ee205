import { expect, test } from 'vitest';
import { generatePhone } from '../support/factories.ts';
import { startTestServer } from '../support/test-server.ts';

function startServerBehind(proxyCount) {
  return startTestServer({
    environment: { TRUSTED_PROXY_COUNT: String(proxyCount), SENDS_PER_ADDRESS_PER_HOUR: '1' },
  });
}

const directServer = await startServerBehind(0);
const proxiedServer = await startServerBehind(1);

/** Requests a sign-in code once with each X-Forwarded-For value, and returns the statuses. */
async function sendCodes(server, forwardedForValues) {
  const statuses = [];
  for (const forwardedFor of forwardedForValues) {
    const response = await server.guest
      .post('/auth/send-code')
      .set('X-Forwarded-For', forwardedFor)
      .send({ phone: generatePhone() });
    statuses.push(response.status);
  }
  return statuses;
}

test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
  expect(await sendCodes(directServer, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 429]);
});

test('behind a proxy, each client address has its own limit', async () => {
  expect(await sendCodes(proxiedServer, ['192.0.2.1', '192.0.2.2'])).toEqual([200, 200]);
});

test('behind a proxy, only the address that the proxy appended counts', async () => {
  const forwardedForValues = ['198.51.100.1, 192.0.2.3', '198.51.100.2, 192.0.2.3'];
  expect(await sendCodes(proxiedServer, forwardedForValues)).toEqual([200, 429]);
});
