export function renumberLectures<Lecture extends { position: number }>(
  lectures: Lecture[],
): Lecture[] {
  return lectures.map((lecture, index) => ({ ...lecture, position: index + 1 }));
}

/** Sorts and renumbers `lectures` by `lectureIds`. A lecture that is not listed goes last. */
export function applyLectureOrder<Lecture extends { id: string; position: number }>(
  lectures: Lecture[],
  lectureIds: string[],
): Lecture[] {
  const indexes = new Map(lectureIds.map((id, index) => [id, index]));
  const getIndex = (lecture: Lecture): number => indexes.get(lecture.id) ?? lectureIds.length;
  return renumberLectures(
    [...lectures].sort((first, second) => getIndex(first) - getIndex(second)),
  );
}
