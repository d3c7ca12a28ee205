import { api } from '../api/client';
import { invalidateQueryGroups } from '../api/query-client';
import { cacheNewLecture, refreshTeacherCourse } from '../editor/course-cache';
import type { PickedFile } from './pickers';
import { dropTargetUploads, enqueueUpload } from './queue';

export interface LectureFiles {
  video?: PickedFile;
  note?: PickedFile;
}

export async function enqueueLectureFiles(
  courseId: string,
  lecture: { id: string; title: string },
  { video, note }: LectureFiles,
): Promise<void> {
  const target = { targetId: lecture.id, courseId, title: lecture.title };
  // The note goes first, so it is in place when students are told of the lecture.
  if (note) await enqueueUpload({ ...target, targetType: 'note' }, note);
  if (video) await enqueueUpload({ ...target, targetType: 'lecture' }, video);
}

/** Creates a lecture and queues its files. If they cannot be kept, the lecture is deleted again. */
export async function submitLecture(
  courseId: string,
  body: { title: string; isFree: boolean },
  files: LectureFiles,
): Promise<void> {
  const lecture = await api.post('/courses/{id}/lectures', { path: { id: courseId }, body });
  try {
    await enqueueLectureFiles(courseId, lecture, files);
    await cacheNewLecture(lecture);
  } catch (error) {
    await dropTargetUploads(lecture.id);
    await api.delete('/lectures/{id}', { path: { id: lecture.id } });
    throw error;
  } finally {
    refreshTeacherCourse(courseId);
  }
}

/** Creates a reel and queues its video as `title`. If that cannot be kept, the reel is deleted. */
export async function submitReel(caption: string, title: string, video: PickedFile): Promise<void> {
  const reel = await api.post('/reels', { body: { caption } });
  try {
    await enqueueUpload({ targetType: 'reel', targetId: reel.id, title }, video);
  } catch (error) {
    await api.delete('/reels/{id}', { path: { id: reel.id } });
    throw error;
  } finally {
    void invalidateQueryGroups('reels');
  }
}
