import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import supertest from 'supertest';
import { expect, onTestFinished, test } from 'vitest';
import { createCourse, createLecture, createTeacher, enrollStudent } from '../support/factories.ts';
import { createDeployment } from '../support/processes.ts';
import { connectSocket } from '../support/sockets.ts';

const NATIONAL_NUMBER = '7701234567';
const phone = `+964${NATIONAL_NUMBER}`;

/** A stand-in for the WhatsApp Cloud API, which accepts every message and collects its code. */
async function startWhatsAppServer() {
  const codes = [];
  const server = createServer(async (request, response) => {
    codes.push((await json(request)).template.components[0].parameters[0].text);
    response.end(JSON.stringify({ messages: [{ id: 'wamid.1' }] }));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return { codes, url: `http://127.0.0.1:${server.address().port}` };
}

async function startSignIn() {
  const deployment = await createDeployment();
  const whatsApp = await startWhatsAppServer();
  const api = await deployment.startProcess({
    LOG_LEVEL: 'debug',
    WHATSAPP_BASE_URL: whatsApp.url,
  });
  await deployment.guest.post('/auth/send-code').send({ phone }).expect(200);
  const [signInCode] = whatsApp.codes;
  const verify = () => deployment.guest.post('/auth/verify').send({ phone, code: signInCode });
  return { deployment, api, signInCode, verify };
}

test('the log holds no token, code, secret or phone number', async () => {
  const { deployment, api, signInCode, verify } = await startSignIn();
  const { token } = (await verify().expect(200)).body;
  const student = { token, api: supertest.agent(deployment.url).auth(token, { type: 'bearer' }) };
  const teacher = await createTeacher(deployment);
  const course = await createCourse(deployment, teacher);
  const lecture = await createLecture(deployment, course);
  const { code } = await enrollStudent(teacher, course, student);
  await teacher.api.get(`/courses/${course.id}/codes`).query({ search: code }).expect(200);
  const stream = (await student.api.get(`/lectures/${lecture.id}/stream`).expect(200)).body;
  await deployment.guest.get(stream.url);
  await deployment.guest.get(`${stream.url}/unknown`).expect(404);
  await connectSocket(deployment, student);
  await api.stop();

  const log = api.output.stdout + api.output.stderr;
  const streamToken = stream.url.split('/')[2];
  const { SIGNING_SECRET, WHATSAPP_ACCESS_TOKEN } = deployment.context.config;
  expect(log).toContain('/streams/:token/:fileName');
  for (const secret of [token, streamToken, code, SIGNING_SECRET, WHATSAPP_ACCESS_TOKEN]) {
    expect(log).not.toContain(secret);
  }
  // Whole words only: a timestamp or an id can contain the same six digits.
  expect(log).not.toMatch(new RegExp(`(?<!"pid":)\\b${signInCode}\\b`));
  expect(log).not.toContain(NATIONAL_NUMBER);
});

test("a database error is logged under the reply's request id, without row values", async () => {
  const { deployment, api, verify } = await startSignIn();
  await deployment.query('ALTER TABLE users ADD CONSTRAINT refuse_every_row CHECK (false)');

  const response = await verify().expect(500);

  const entry = await api.waitForLogEntry(({ err }) => err);
  expect(entry.requestId).toBe(response.headers['x-request-id']);
  expect(entry.err.message).toContain('refuse_every_row');
  expect(api.output.stdout).not.toContain(NATIONAL_NUMBER);
});
