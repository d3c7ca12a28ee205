export function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reorderedItems = [...items];
  reorderedItems.splice(toIndex, 0, ...reorderedItems.splice(fromIndex, 1));
  return reorderedItems;
}

/** Sorts and renumbers `lectures` by `lectureIds`. A lecture that is not listed goes last. */
export function applyLectureOrder<Lecture extends { id: string; position: number }>(
  lectures: Lecture[],
  lectureIds: string[],
): Lecture[] {
  const indexes = new Map(lectureIds.map((id, index) => [id, index]));
  const getIndex = (lecture: Lecture): number => indexes.get(lecture.id) ?? lectureIds.length;
  return [...lectures]
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map((lecture, index) => ({ ...lecture, position: index + 1 }));
}
