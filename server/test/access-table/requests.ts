import { randomUUID } from 'node:crypto';
import { createMediaToken } from '../../src/features/media/media-token.ts';
import { PDF } from '../media/support.ts';
import { generatePhone } from '../support/factories.ts';
import { PNG, selectSessionId } from './fixture.ts';

const QUIZ = {
  title: 'اختبار',
  published: true,
  questions: [{ text: 'سؤال', options: ['أ', 'ب'], correctIndex: 0, marks: 1 }],
};
const MUTE = { isMuted: true };

const buildEmptyRequest = () => ({});

/** A request for the fixture's resource named `resourceName`, by its id in the path. */
function forResource(resourceName, body?) {
  return (fixture) => ({ params: { id: fixture[resourceName].id }, body });
}

function forUnpublished(resourceName) {
  return async (fixture) => {
    const { server, course } = fixture;
    await server.query('UPDATE courses SET published = false WHERE id = $1', [course.id]);
    return forResource(resourceName)(fixture);
  };
}

function forStudent({ course, users }) {
  return { params: { id: course.id, studentId: users.enrolled.id } };
}

/** A valid token for the user's session, as if it was issued while the user had access. */
async function createToken({ server, lecture }, user, purpose) {
  const claims = { lectureId: lecture.id, sessionId: await selectSessionId(server, user) };
  return createMediaToken(server.context.config, purpose, claims, 600);
}

function forMessage(threadName) {
  return (fixture) => ({ body: { id: randomUUID(), threadId: fixture[threadName].id, text: 'س' } });
}

const forThreadEvent = ({ thread }) => ({ body: { threadId: thread.id } });

/**
 * A valid request for each row of the access table, built from the fixture and the calling user.
 * `body` is also the payload of a socket event, and `bytes` is a binary body.
 */
export const REQUEST_BUILDERS = {
  getHealth: buildEmptyRequest,

  sendSignInCode: () => ({ body: { phone: generatePhone() } }),
  verifySignInCode: async ({ server }) => {
    const phone = generatePhone();
    await server.guest.post('/auth/send-code').send({ phone }).expect(200);
    return { body: { phone, code: server.context.codeSender.getLastCode(phone) } };
  },
  signOut: buildEmptyRequest,
  getMe: buildEmptyRequest,
  updateMe: () => ({ body: { displayName: 'مريم علي' } }),
  deleteMe: buildEmptyRequest,

  listCourses: buildEmptyRequest,
  listSubjects: buildEmptyRequest,
  getTeacher: ({ users }) => ({ params: { id: users.owner.id } }),
  getCourse: forResource('course'),
  'getCourse/unpublished': forUnpublished('course'),
  getLectureCourse: forResource('lecture'),
  'getLectureCourse/unpublished': forUnpublished('lecture'),
  listEnrolledCourses: buildEmptyRequest,
  getDashboard: buildEmptyRequest,
  createCourse: () => ({ body: { title: 'دورة', subject: 'كيمياء' } }),
  updateCourse: forResource('course', { title: 'دورة' }),

  createLecture: forResource('course', { title: 'محاضرة' }),
  updateLecture: forResource('lecture', { title: 'محاضرة' }),
  deleteLecture: forResource('lecture'),
  reorderLectures: ({ course, lecture, freeLecture, emptyLecture }) => ({
    params: { id: course.id },
    body: { lectureIds: [freeLecture.id, lecture.id, emptyLecture.id] },
  }),
  getLectureStream: forResource('lecture'),
  'getLectureStream/free': forResource('freeLecture'),
  'getLectureStream/unpublished': forUnpublished('lecture'),
  getLectureStreamFile: async (fixture, user) => ({
    params: { token: await createToken(fixture, user, 'stream'), fileName: 'master.m3u8' },
  }),
  getLectureNote: forResource('lecture'),
  'getLectureNote/free': forResource('freeLecture'),
  getLectureNoteFile: async (fixture, user) => ({
    params: { token: await createToken(fixture, user, 'note') },
  }),
  deleteLectureNote: forResource('lecture'),
  getLectureProgress: forResource('lecture'),
  saveLectureProgress: forResource('lecture', { positionSec: 10, watchedRanges: [[0, 10]] }),
  getContinueWatching: buildEmptyRequest,

  listReels: buildEmptyRequest,
  getReelStreamFile: ({ reel }) => ({ params: { id: reel.id, fileName: 'master.m3u8' } }),
  listMyReels: buildEmptyRequest,
  createReel: () => ({ body: { caption: 'قانون أوم' } }),
  deleteReel: forResource('reel'),

  createUpload: ({ emptyLecture }) => ({
    body: { targetType: 'lecture', targetId: emptyLecture.id, totalBytes: 1000 },
  }),
  getUpload: forResource('upload'),
  putUploadPart: ({ upload }) => ({ params: { id: upload.id, partNumber: 1 }, bytes: PDF }),
  completeUpload: forResource('upload'),
  cancelUpload: forResource('upload'),
  createImage: () => ({ query: { purpose: 'chat' }, bytes: PNG }),
  'createImage/cover': () => ({ query: { purpose: 'cover' }, bytes: PNG }),
  getImage: ({ coverKey }) => ({ params: { key: coverKey } }),
  'getImage/question': ({ questionImageKey }) => ({ params: { key: questionImageKey } }),
  'getImage/chat': ({ chatImageKey }) => ({ params: { key: chatImageKey } }),

  createCodes: forResource('course', { codeCount: 1, maxDevices: 1 }),
  listCodes: forResource('course'),
  exportCodes: forResource('course'),
  revokeCode: forResource('code'),
  resetCodeDevices: forResource('code'),
  redeemCode: ({ unusedCode }) => ({ body: { code: unusedCode.code } }),
  'redeemCode/used': ({ code }) => ({ body: { code: code.code } }),
  bindDevice: forResource('course'),

  createQuiz: forResource('course', QUIZ),
  getQuiz: forResource('quiz'),
  replaceQuiz: forResource('quiz', QUIZ),
  deleteQuiz: forResource('quiz'),
  getQuizOverview: forResource('quiz'),
  'getQuizOverview/draft': forResource('draftQuiz'),
  startAttempt: forResource('quiz'),
  'startAttempt/draft': forResource('draftQuiz'),
  submitAttempt: forResource('quiz', { answers: [0] }),
  'submitAttempt/ofRevoked': ({ quiz, revokedAttempt }) => ({
    params: { id: quiz.id },
    body: { attemptId: revokedAttempt.id, answers: [0] },
  }),
  getAttempt: forResource('attempt'),
  'getAttempt/ofRevoked': forResource('revokedAttempt'),

  getMyProgress: buildEmptyRequest,
  getMyScores: buildEmptyRequest,
  listMyAttempts: buildEmptyRequest,
  listMyIncorrectAnswers: buildEmptyRequest,
  listCourseStudents: forResource('course'),
  exportCourseStudents: forResource('course'),
  getCourseStudent: forStudent,
  getStudentScores: forStudent,
  listStudentAttempts: forStudent,
  listQuizReports: forResource('course'),
  getQuizStatistics: forResource('quiz'),
  listNotAttemptedStudents: forResource('quiz'),
  exportQuizAttempts: forResource('quiz'),

  openThread: ({ course, users }) => ({
    body: { courseId: course.id, studentId: users.enrolled.id },
  }),
  listThreads: buildEmptyRequest,
  getUnreadThreadCount: buildEmptyRequest,
  getThread: forResource('thread'),
  listMessages: forResource('thread'),
  'listMessages/ofRevoked': forResource('revokedThread'),
  'thread:join': forThreadEvent,
  'thread:leave': forThreadEvent,
  'message:send': forMessage('thread'),
  'message:send/ofRevoked': forMessage('revokedThread'),
  'message:read': ({ thread }) => ({ body: { threadId: thread.id, sequence: 1 } }),
  typing: forThreadEvent,

  listNotifications: buildEmptyRequest,
  listUnreadNotifications: buildEmptyRequest,
  markNotificationsRead: () => ({ body: { ids: [randomUUID()] } }),
  getNotificationPreferences: buildEmptyRequest,
  setNotificationTypeMute: () => ({ params: { type: 'new_lecture' }, body: MUTE }),
  setNotificationCourseMute: forResource('course', MUTE),
};
