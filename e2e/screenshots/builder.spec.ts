import { randomUUID } from 'node:crypto';
import {
  captureScreen,
  LONG_NAME,
  LONG_TITLE,
  NARROW_VARIANT,
  STATE_VARIANT,
  translateMessage,
  VARIANTS,
} from '../support/capture';
import { getButton } from '../support/controls';
import {
  createCourse,
  createQuiz,
  createStudent,
  createTeacher,
  enrollStudent,
} from '../support/factories';
import { expect, test } from '../support/fixtures';
import { createPhysicsQuiz, submitAttempt } from '../support/physics-quiz';

const PASTED_TEXT = [
  '١- وحدة قياس الحث الذاتي هي:\nأ) الهنري\nب) التسلا\nج) الويبر\nالجواب: أ',
  '٢- يعتمد عمل المحوّلة على:\nأ) الحث المتبادل\nب) الرنين',
  '٣- اتجاه التيار المحتث يحدّده قانون:\nأ) أوم\nب) لنز\nالجواب: ب',
].join('\n\n');

/** Each student's name, completed lectures out of 8, days since last active, and wrong answers. */
const STUDENTS = [
  ['زينب عادل', 5, 0, [[1, 2, 3, 5, 7, 8], [1, 3, 5, 7], [1, 3], [3]]],
  ['مصطفى رعد', 8, 0, [[1]]],
  ['آية حسين', 6, 1, [[1, 3]]],
  ['علي ماجد', 2, 9, [[0, 1, 2, 3, 7, 8, 9]]],
  ['رقية سعد', 4, 2, [[1, 3, 7]]],
  ['حسن وليد', 1, 21, []],
  ['مريم فاضل', 7, 0, [[3, 7]]],
  ['يوسف كريم', 0, 0, []],
] as const;

async function createActiveCourse(backend, { isNarrow }) {
  const teacher = await createTeacher(backend);
  const course = await createCourse(teacher);
  await createQuiz(teacher, course, { title: 'اختبار الحث الكهرومغناطيسي', published: false });
  const quiz = await createPhysicsQuiz(teacher, course, isNarrow ? { title: LONG_TITLE } : {});
  await backend.query(
    `INSERT INTO lectures (course_id, title, position, status)
     SELECT $1, 'محاضرة', position, 'ready' FROM generate_series(1, 8) position`,
    [course.id],
  );
  const students = [];
  for (const [name, completedCount, idleDayCount, attempts] of STUDENTS) {
    const student = await createStudent(
      backend,
      isNarrow && students.length === 0 ? LONG_NAME : name,
    );
    await enrollStudent(teacher, course, student);
    for (const wrongIndexes of attempts) await submitAttempt(student, quiz, wrongIndexes);
    await backend.query(
      `INSERT INTO lecture_progress (user_id, lecture_id, position_sec, completed, updated_at)
       SELECT $1, id, 0, true, now() - make_interval(days => $4, hours => 2)
       FROM lectures WHERE course_id = $2 AND position <= $3`,
      [student.id, course.id, completedCount, idleDayCount],
    );
    await backend.query(
      `UPDATE attempts SET is_late = attempt_number = 2,
         submitted_at = now() - make_interval(days => $2 + 3 * (5 - attempt_number))
       WHERE user_id = $1`,
      [student.id, idleDayCount],
    );
    students.push(student);
  }
  return { teacher, course, quiz, student: students[0] };
}

function createActions(page, variant) {
  return {
    async closeSheet() {
      await page.keyboard.press('Escape');
      await expect(page.locator('[aria-modal]')).toHaveCount(0);
    },
    capture: (name, options?) => captureScreen(page, name, variant, options),
    press: (message) => getButton(page, variant, message).last().click(),
    fill: (message, text) => page.getByLabel(translateMessage(variant, message)).fill(text),
  };
}

for (const variant of [...VARIANTS, NARROW_VARIANT]) {
  const isNarrow = variant === NARROW_VARIANT;
  const variantName = `${variant.locale}-${variant.theme}${isNarrow ? '-narrow' : ''}`;

  test(`quiz builder and reports, ${variantName}`, async ({ backend, openApp }) => {
    const { teacher, course, quiz, student } = await createActiveCourse(backend, { isNarrow });
    const page = await openApp(`/teacher/courses/${course.id}/reports`, {
      user: teacher,
      ...variant,
    });
    const { capture, closeSheet, press, fill } = createActions(page, variant);

    await capture('reports-students');
    await press('Sort the students');
    await capture('reports-sort');
    await press('Highest average');
    await page.getByRole('button', { name: student.displayName }).click();
    await capture('reports-student');
    await press('Back');
    await page.getByRole('tab').nth(1).click();
    await capture('reports-quizzes');
    await page.getByRole('button', { name: quiz.title }).click();
    await capture('quiz-statistics');
    await page.getByRole('tab').last().click();
    await capture('quiz-statistics-not-attempted');

    await press('Edit quiz');
    await capture('builder');
    await page.getByRole('button', { name: quiz.questions[1].text }).click();
    await capture('builder-question');
    await press("Change the question's position");
    await capture('builder-move');
    await closeSheet();
    await page.getByRole('button', { name: quiz.questions[3].text }).click();
    await capture('builder-image');
    await page.getByRole('radio').first().click();
    await press('Save changes');
    await capture('builder-regrade');
    await press('Cancel');
    await page.getByRole('button', { name: /^10 / }).click();
    await capture('builder-time-limit');
    await press('Done');
    await press('Preview');
    await press('Next');
    await page.getByRole('dialog').getByRole('radio').first().click();
    await capture('builder-preview');
    await closeSheet();
    await press('Paste questions');
    await capture('builder-paste-empty');
    await fill('Pasted questions', PASTED_TEXT);
    await capture('builder-paste');
    await closeSheet();
    await press('Quiz options');
    await capture('builder-menu');
    await press('Delete the quiz');
    await capture('builder-delete');
    await page.reload();
    await capture('builder-draft-offer');

    await teacher.api.put(`/quizzes/${quiz.id}`, quiz);
    await press('Continue editing');
    await press('Save changes');
    await expect(getButton(page, variant, 'Replace it with my version')).toBeVisible();
    await capture('builder-conflict');
    await page.reload();
    await capture('builder-draft-stale');
  });
}

test('quiz builder and reports, other states', async ({ backend, openApp }) => {
  const teacher = await createTeacher(backend);
  const course = await createCourse(teacher);
  const page = await openApp(`/teacher/courses/${course.id}/reports`, {
    user: teacher,
    ...STATE_VARIANT,
  });
  const { capture, press, fill } = createActions(page, STATE_VARIANT);

  await capture('reports-students-empty');
  await page.getByRole('tab').nth(1).click();
  await capture('reports-quizzes-empty');
  await press('New quiz');
  await capture('builder-new');
  await fill('Quiz title', 'اختبار التيار المتناوب');
  await press('Publish the quiz');
  await capture('builder-errors');
  await page.context().setOffline(true);
  await press('Back');
  await capture('builder-leave-offline');
  await press('Leave');
  await capture('reports-quizzes-unsaved');
  await page.context().setOffline(false);

  const quiz = await createQuiz(teacher, course);
  await page.goto(`/teacher/quizzes/${quiz.id}/statistics`);
  await capture('quiz-statistics-empty');
  await page.goto(`/teacher/quizzes/${randomUUID()}/edit`);
  await capture('builder-not-found');
  await page.goto(`/teacher/courses/${course.id}`);
  await page.getByRole('tab').last().click();
  await capture('course-editor-quizzes-unsaved');
});
