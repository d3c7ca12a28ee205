import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';

/** Emits one socket event as `user`, outside the app, and returns the acknowledgement's data. */
export async function emitAsUser(backend, user, eventName, payload) {
  const auth = { token: user.token };
  const socket = io(backend.url, { transports: ['websocket'], auth, forceNew: true });
  const { data, error } = await socket.emitWithAck(eventName, payload);
  socket.close();
  if (error) throw new Error(`${eventName} was refused with code=${error.code}`);
  return data;
}

export function sendMessage(backend, user, thread, text, imageKey?) {
  const payload = { id: randomUUID(), threadId: thread.id, text, imageKey };
  return emitAsUser(backend, user, 'message:send', payload);
}

/** Sends `text` as the teacher in the student's thread for `course`, and returns that thread. */
export async function sendReply(backend, { teacher, course, student }, text) {
  const thread = await student.api.post('/threads', { courseId: course.id });
  await sendMessage(backend, teacher, thread, text);
  return thread;
}

/** A PNG of two capacitors in parallel. */
export async function drawCircuit(browser) {
  const page = await browser.newPage({ viewport: { width: 750, height: 330 } });
  await page.setContent(`<body style="margin:0">
    <svg viewBox="0 0 250 110" font-family="sans-serif" font-size="11" style="display:block">
      <path fill="none" stroke="#17142B" stroke-width="1.5"
        d="M20 55h45M185 55h45M120 35H65v40h55M130 35h55v40h-55M120 26v18M130 26v18M120 66v18M130 66v18"/>
      <text x="134" y="26">3 µF</text><text x="134" y="92">6 µF</text>
    </svg>`);
  const bytes = await page.screenshot();
  await page.close();
  return bytes;
}
