import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import {
  WhatsAppCodeSender,
  whatsAppConfigSchema,
} from '../../src/features/accounts/whatsapp-code-sender.ts';

const PHONE = '+9647701234567';
const ACCEPTED_REPLY = JSON.stringify({ messages: [{ id: 'wamid.1' }] });

/** Starts a mock of the Cloud API that gives `reply`, or never answers without one. */
async function startMockApi(reply?, environment = {}) {
  const requests = [];
  const mockServer = createServer(async (request, response) => {
    const { method, url, headers } = request;
    requests.push({ method, url, authorization: headers.authorization, body: await json(request) });
    if (reply) response.writeHead(reply.status).end(reply.body);
  });
  await once(mockServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => mockServer.close().closeAllConnections());
  const config = whatsAppConfigSchema.parse({
    WHATSAPP_BASE_URL: `http://127.0.0.1:${mockServer.address().port}/`,
    WHATSAPP_ACCESS_TOKEN: 'test-token',
    WHATSAPP_PHONE_NUMBER_ID: '1055',
    WHATSAPP_TEMPLATE_NAME: 'sign_in_code',
    ...environment,
  });
  return { sender: new WhatsAppCodeSender(config), requests };
}

test('the code goes in the body and the button of the authentication template', async () => {
  const { sender, requests } = await startMockApi({ status: 200, body: ACCEPTED_REPLY });
  await sender.send(PHONE, '012345');
  const parameters = [{ type: 'text', text: '012345' }];
  expect(requests).toEqual([
    {
      method: 'POST',
      url: '/v26.0/1055/messages',
      authorization: 'Bearer test-token',
      body: {
        messaging_product: 'whatsapp',
        recipient_type: 'individual',
        to: PHONE,
        type: 'template',
        template: {
          name: 'sign_in_code',
          language: { code: 'ar' },
          components: [
            { type: 'body', parameters },
            { type: 'button', sub_type: 'url', index: '0', parameters },
          ],
        },
      },
    },
  ]);
});

test.each([
  [401, 190],
  [400, 130429],
  [400, 131056],
  [400, 131026],
])('status=%i with code=%i rejects without quoting the reply', async (status, code) => {
  const body = JSON.stringify({ error: { code, message: `Failed for ${PHONE}` } });
  const { sender } = await startMockApi({ status, body });
  await expect(sender.send(PHONE, '012345')).rejects.toThrow(
    new Error(`WhatsApp refused the message: status=${status} code=${code}`),
  );
});

test('a 200 without a message id rejects', async () => {
  const { sender } = await startMockApi({ status: 200, body: '<html></html>' });
  await expect(sender.send(PHONE, '012345')).rejects.toThrow('status=200 code=none');
});

test('a request without a reply times out', async () => {
  const { sender } = await startMockApi(undefined, { WHATSAPP_TIMEOUT_MS: '50' });
  await expect(sender.send(PHONE, '012345')).rejects.toMatchObject({ name: 'TimeoutError' });
});
