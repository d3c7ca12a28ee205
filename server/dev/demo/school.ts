import { setTimeout as delay } from 'node:timers/promises';
import { queryOptionalRow } from '../../src/database/query.ts';
import { createCodes, enrollStudent, sendMessages, takeQuiz, watchLectures } from './activity.ts';
import { arabicCourse } from './courses/arabic.ts';
import { biologyCourse } from './courses/biology.ts';
import { chemistryCourse } from './courses/chemistry.ts';
import { englishCourse } from './courses/english.ts';
import { mathematicsCourse } from './courses/mathematics.ts';
import { physicsCourse } from './courses/physics.ts';
import { type PublishedCourse, publishCourse } from './publish-course.ts';
import { type DemoServer, type DemoUser, signUpStudent } from './users.ts';

export const DEMO_STUDENT = { phone: '+9647700000010', displayName: 'زينب عادل' };

const CLASSMATE_NAMES = ['مصطفى رعد', 'آية حسين', 'علي ماجد', 'رقية سعد', 'حسن وليد', 'نبأ قاسم'];
/** The wrong answers in each of the demo student's attempts over a month, oldest first. */
const MISTAKE_COUNTS = [3, 2, 2, 2, 1, 1, 0, 1, 1];
const UNUSED_CODE_COUNT = 10;

async function waitUntilProcessed(server: DemoServer): Promise<void> {
  const statement = `SELECT FROM lectures WHERE status = 'processing'
    UNION ALL SELECT FROM reels WHERE status = 'processing' LIMIT 1`;
  while (await queryOptionalRow(server.pool, statement)) await delay(250);
}

async function addMonthOfAttempts(
  server: DemoServer,
  student: DemoUser,
  course: PublishedCourse,
  mistakeCounts: number[],
): Promise<void> {
  for (const [index, mistakeCount] of mistakeCounts.entries()) {
    const quiz = course.quizzes[index % course.quizzes.length]!;
    const daysAgo = Math.round(30 - (index * 29) / (mistakeCounts.length - 1));
    await takeQuiz(server, student, quiz, { mistakeCount, daysAgo });
  }
}

async function addClassmates(server: DemoServer, course: PublishedCourse): Promise<void> {
  for (const [index, displayName] of CLASSMATE_NAMES.entries()) {
    const classmate = await signUpStudent(server, { phone: `+964770000002${index}`, displayName });
    await enrollStudent(classmate, course);
    await watchLectures(classmate, course, (index * 3) % 5);
    // The last classmate has not attempted a quiz yet.
    if (index === CLASSMATE_NAMES.length - 1) continue;
    await addMonthOfAttempts(server, classmate, course, [index % 4, (index + 1) % 3]);
  }
}

/** Creates the demo school through the API. Only the approvals and past dates are set in SQL. */
export async function createDemoSchool(server: DemoServer): Promise<void> {
  // The catalogue lists the newest course first.
  const otherCourses = [];
  for (const course of [englishCourse, arabicCourse, biologyCourse, mathematicsCourse]) {
    otherCourses.push(await publishCourse(server, course));
  }
  const chemistry = await publishCourse(server, chemistryCourse);
  const physics = await publishCourse(server, physicsCourse);
  for (const course of [...otherCourses, chemistry, physics]) {
    await createCodes(course, UNUSED_CODE_COUNT);
  }

  // Enrolling before the videos are ready gives the student new-lecture notifications.
  const student = await signUpStudent(server, DEMO_STUDENT);
  await enrollStudent(student, physics);
  await waitUntilProcessed(server);
  await enrollStudent(student, chemistry);

  await watchLectures(student, chemistry, 1);
  await watchLectures(student, physics, 2);
  await addMonthOfAttempts(server, student, chemistry, [2, 1, 1]);
  await addMonthOfAttempts(server, student, physics, MISTAKE_COUNTS);
  await addClassmates(server, physics);

  const thread = await student.request('POST', '/threads', { courseId: physics.id });
  await sendMessages(server, thread.id, [
    [student, 'أستاذ، لماذا نجمع السعتين في الربط على التوازي؟'],
    [physics.teacher, 'لأن فرق الجهد واحد على المتسعتين، فتُجمع الشحنات.'],
    [physics.teacher, 'راجعي المحاضرة 3 ثم أعيدي الاختبار.'],
  ]);
}
