import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect } from '@playwright/test';

// Sequential, because random numbers collide among hundreds of users.
let nextSubscriberNumber = 5_000_000;

export function generatePhone() {
  return `+964770${nextSubscriberNumber++}`;
}

export async function getSignInCode(backend, phone) {
  const reply = await backend
    .createApi()
    .get(`/dev/sign-in-code?phone=${encodeURIComponent(phone)}`);
  return reply.code;
}

/** Lifts the resend delay and the other rate limits. */
export async function resetRateLimits(backend) {
  await backend.query('DELETE FROM rate_limits');
}

/** Signs `phone` in on a new device. Returns the user with that device's `token` and `api`. */
export async function signInDevice(backend, phone) {
  await resetRateLimits(backend);
  const installId = randomUUID();
  const guest = backend.createApi();
  await guest.post('/auth/send-code', { phone });
  const code = await getSignInCode(backend, phone);
  const { token, user } = await guest.post('/auth/verify', {
    phone,
    code,
    installId,
    platform: 'android',
  });
  return { ...user, token, installId, api: backend.createApi(token) };
}

export async function createStudent(backend, displayName = 'زينب عادل') {
  const student = await signInDevice(backend, generatePhone());
  return { ...student, ...(await student.api.patch('/me', { displayName })) };
}

export async function createTeacher(backend, displayName = 'أ. حيدر كاظم') {
  const teacher = await createStudent(backend, displayName);
  await backend.query(
    "UPDATE users SET role = 'teacher', teacher_status = 'approved' WHERE phone = $1",
    [teacher.phone],
  );
  return { ...teacher, ...(await teacher.api.get('/me')) };
}

export async function createCourse(teacher, { published = true, ...overrides } = {}) {
  const course = await teacher.api.post('/courses', {
    title: 'فيزياء السادس العلمي',
    subject: 'فيزياء',
    description: 'شرح المنهج كاملاً مع حل الأسئلة الوزارية واختبار بعد كل فصل.',
    ...overrides,
  });
  return teacher.api.patch(`/courses/${course.id}`, { published });
}

/** A small MP4 with picture and sound. */
export async function generateClip({ durationSec = 4, size = '320x180' } = {}) {
  const clipPath = path.join(tmpdir(), `mirqat-clip-${randomUUID()}.mp4`);
  await promisify(execFile)('ffmpeg', [
    ...[
      '-f',
      'lavfi',
      '-i',
      `gradients=c0=0x312E81:c1=0x7C3AED:size=${size}:rate=10:duration=${durationSec}`,
    ],
    ...['-f', 'lavfi', '-i', `sine=duration=${durationSec}`],
    ...['-pix_fmt', 'yuv420p', '-preset', 'ultrafast', clipPath],
  ]);
  const bytes = await readFile(clipPath);
  await rm(clipPath);
  return bytes;
}

/** Uploads `bytes`, which must fit in one part. */
export async function uploadFile(teacher, targetType, targetId, bytes) {
  const totalBytes = bytes.length;
  const upload = await teacher.api.post('/uploads', { targetType, targetId, totalBytes });
  await teacher.api.put(`/uploads/${upload.id}/parts/1`, bytes);
  await teacher.api.post(`/uploads/${upload.id}/complete`);
}

/** Creates a lecture with a real video, and waits until it is ready. */
export async function createLecture(
  teacher,
  course,
  { title = 'مقدمة في المتسعات', isFree = false, durationSec = 4 } = {},
) {
  const lecture = await teacher.api.post(`/courses/${course.id}/lectures`, { title, isFree });
  await uploadFile(teacher, 'lecture', lecture.id, await generateClip({ durationSec }));
  const getStatus = async () => {
    const { lectures } = await teacher.api.get(`/courses/${course.id}`);
    return lectures.find(({ id }) => id === lecture.id).status;
  };
  await expect.poll(getStatus, { timeout: 120_000, intervals: [200] }).toBe('ready');
  return lecture;
}

export async function createCode(teacher, course, { maxDevices = 1 } = {}) {
  const batch = await teacher.api.post(`/courses/${course.id}/codes`, { codeCount: 1, maxDevices });
  return batch.items[0];
}

export async function enrollStudent(teacher, course, student, options?) {
  const code = await createCode(teacher, course, options);
  await student.api.post('/codes/redeem', { code: code.code });
  return code;
}

/** A teacher, a published course, and a student enrolled in it with `code`. */
export async function createClass(backend, codeOptions?) {
  const teacher = await createTeacher(backend);
  const course = await createCourse(teacher);
  const student = await createStudent(backend);
  const code = await enrollStudent(teacher, course, student, codeOptions);
  return { teacher, course, student, code };
}

/** A published quiz worth 2, 3 and 5 marks, whose correct indexes are 0, 1 and 2. */
export function createQuiz(teacher, course, overrides = {}) {
  return teacher.api.post(`/courses/${course.id}/quizzes`, {
    title: 'اختبار المتسعات',
    published: true,
    questions: [
      {
        text: 'وحدة قياس السعة الكهربائية هي:',
        options: ['الفاراد', 'الأوم', 'الهنري'],
        correctIndex: 0,
        marks: 2,
      },
      {
        text: 'ما السعة المكافئة لمتسعتين 3 µF و 6 µF مربوطتين على التوازي؟',
        options: ['2 µF', '9 µF', '18 µF'],
        correctIndex: 1,
        marks: 3,
      },
      {
        text: 'عند إدخال عازل بين صفيحتي متسعة مشحونة ومفصولة عن المصدر، فإن فرق الجهد:',
        options: ['يزداد', 'يبقى ثابتاً', 'يقلّ'],
        correctIndex: 2,
        marks: 5,
        explanation: 'الشحنة ثابتة والسعة تزداد، فيقلّ فرق الجهد.',
      },
    ],
    ...overrides,
  });
}

/** Creates a reel with a real portrait video, and waits until it is ready. */
export async function createReel(teacher, caption = 'قاعدة سريعة في ربط المتسعات') {
  const reel = await teacher.api.post('/reels', { caption });
  await uploadFile(teacher, 'reel', reel.id, await generateClip({ size: '180x320' }));
  const getStatus = async () => {
    const { items } = await teacher.api.get('/me/reels');
    return items.find(({ id }) => id === reel.id).status;
  };
  await expect.poll(getStatus, { timeout: 120_000, intervals: [200] }).toBe('ready');
  return reel;
}
