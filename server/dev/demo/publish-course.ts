import { renderCover, renderDiagram } from './artwork.ts';
import { renderSlideVideo } from './slide-video.ts';
import type { DemoCourse, DemoQuestion } from './types.ts';
import { type DemoServer, type DemoUser, signUpTeacher } from './users.ts';

const LECTURE_SIZE = { width: 960, height: 540 };
const REEL_SIZE = { width: 540, height: 960 };

export interface PublishedCourse {
  id: string;
  teacher: DemoUser;
  quizzes: { id: string; questions: DemoQuestion[] }[];
}

async function uploadImage(teacher: DemoUser, purpose: string, png: Buffer): Promise<string> {
  return (await teacher.request<{ key: string }>('POST', `/images?purpose=${purpose}`, png)).key;
}

/** Uploads a video that fits in one part. */
async function uploadVideo(
  teacher: DemoUser,
  target: { targetType: 'lecture' | 'reel'; targetId: string },
  video: Buffer,
): Promise<void> {
  const { id } = await teacher.request('POST', '/uploads', { ...target, totalBytes: video.length });
  await teacher.request('PUT', `/uploads/${id}/parts/1`, video);
  await teacher.request('POST', `/uploads/${id}/complete`);
}

async function createQuiz(
  teacher: DemoUser,
  courseId: string,
  quiz: DemoCourse['quizzes'][number],
): Promise<PublishedCourse['quizzes'][number]> {
  const questions = [];
  for (const { diagram, ...question } of quiz.questions) {
    const imageKey =
      diagram && (await uploadImage(teacher, 'question', await renderDiagram(diagram)));
    questions.push({ ...question, imageKey });
  }
  const body = { ...quiz, questions, published: true };
  const { id } = await teacher.request('POST', `/courses/${courseId}/quizzes`, body);
  return { id, questions: quiz.questions };
}

/** Creates the teacher, the course and its content. The videos are still processing on return. */
export async function publishCourse(
  server: DemoServer,
  course: DemoCourse,
): Promise<PublishedCourse> {
  const teacher = await signUpTeacher(server, course.teacher);
  const { title, subject, description } = course;
  const { id } = await teacher.request('POST', '/courses', { title, subject, description });
  const coverKey = await uploadImage(teacher, 'cover', await renderCover(course));
  await teacher.request('PATCH', `/courses/${id}`, { coverKey, published: true });

  for (const [index, { title, slides }] of course.lectures.entries()) {
    const body = { title, isFree: index === 0 };
    const lecture = await teacher.request('POST', `/courses/${id}/lectures`, body);
    const video = await renderSlideVideo(course, slides, LECTURE_SIZE);
    await uploadVideo(teacher, { targetType: 'lecture', targetId: lecture.id }, video);
  }

  const reel = await teacher.request('POST', '/reels', { caption: course.reel.caption });
  const reelVideo = await renderSlideVideo(course, [course.reel.slide], REEL_SIZE);
  await uploadVideo(teacher, { targetType: 'reel', targetId: reel.id }, reelVideo);

  const quizzes = [];
  for (const quiz of course.quizzes) quizzes.push(await createQuiz(teacher, id, quiz));
  return { id, teacher, quizzes };
}
