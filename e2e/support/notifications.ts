/** Adds a lecture without video files, and the student's notification of it, `age` ago. */
export async function insertLectureNotification(
  backend,
  { course, student },
  { title, age = '0', read = false },
) {
  const [lecture] = await backend.query(
    `INSERT INTO lectures (course_id, title, status, duration_sec, published_at, position)
     VALUES ($1, $2, 'ready', 600, now(), (SELECT count(*) + 1 FROM lectures WHERE course_id = $1))
     RETURNING id`,
    [course.id, title],
  );
  await backend.query(
    `INSERT INTO notifications (user_id, type, target_id, course_id, read, created_at)
     VALUES ($1, 'new_lecture', $2, $3, $4, now() - $5::interval)`,
    [student.id, lecture.id, course.id, read, age],
  );
  return lecture;
}
