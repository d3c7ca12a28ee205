/**
 * The columns. `student` has no access. `unbound` is `enrolled` on a second device, which the code
 * has room for. `deleted` was enrolled. `pending` has asked for the teacher role. The thread and
 * the attempt belong to `enrolled`, unless the row says otherwise.
 */
// prettier-ignore
export const ROLES = [
  'guest', 'student', 'enrolled', 'unbound', 'revoked', 'deleted', 'pending', 'otherTeacher', 'owner',
];

/**
 * The expected status of each operation and socket event, with a variant after a slash.
 *
 * A refusal is a 403 for what belongs to a published course or is public, and a 404 for what is
 * hidden: drafts, and another person's attempts, threads, images and uploads. A deleted
 * user's token is a 401 wherever a token is read. An acknowledged socket event counts as 200.
 */
// prettier-ignore
export const ACCESS_TABLE = {
  //                                guest stud enrl unbd revk dltd pend othr ownr
  'getHealth':                      [200, 200, 200, 200, 200, 200, 200, 200, 200],

  // Accounts
  'sendSignInCode':                 [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'verifySignInCode':               [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'signOut':                        [401, 204, 204, 204, 204, 401, 204, 204, 204],
  'getMe':                          [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'updateMe':                       [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'deleteMe':                       [401, 204, 204, 204, 204, 401, 204, 204, 409],

  // Courses                        guest stud enrl unbd revk dltd pend othr ownr
  'listCourses':                    [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'listSubjects':                   [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'getTeacher':                     [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'getCourse':                      [200, 200, 200, 200, 200, 401, 200, 200, 200],
  'getCourse/unpublished':          [404, 404, 200, 200, 404, 401, 404, 404, 200],
  'getLectureCourse':               [200, 200, 200, 200, 200, 401, 200, 200, 200],
  'getLectureCourse/unpublished':   [404, 404, 200, 200, 404, 401, 404, 404, 200],
  'listEnrolledCourses':            [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'getDashboard':                   [401, 403, 403, 403, 403, 401, 403, 200, 200],
  'createCourse':                   [401, 403, 403, 403, 403, 401, 403, 201, 201],
  'updateCourse':                   [401, 403, 403, 403, 403, 401, 403, 403, 200],

  // Lectures                       guest stud enrl unbd revk dltd pend othr ownr
  'createLecture':                  [401, 403, 403, 403, 403, 401, 403, 403, 201],
  'updateLecture':                  [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'deleteLecture':                  [401, 403, 403, 403, 403, 401, 403, 403, 204],
  'reorderLectures':                [401, 403, 403, 403, 403, 401, 403, 403, 204],
  'getLectureStream':               [403, 403, 200, 403, 403, 401, 403, 403, 200],
  'getLectureStream/free':          [200, 200, 200, 200, 200, 401, 200, 200, 200],
  'getLectureStream/unpublished':   [404, 404, 200, 403, 404, 401, 404, 404, 200],
  'getLectureStreamFile':           [403, 403, 200, 403, 403, 403, 403, 403, 200],
  'getLectureNote':                 [403, 403, 200, 403, 403, 401, 403, 403, 200],
  'getLectureNote/free':            [200, 200, 200, 200, 200, 401, 200, 200, 200],
  'getLectureNoteFile':             [403, 403, 200, 403, 403, 403, 403, 403, 200],
  'deleteLectureNote':              [401, 403, 403, 403, 403, 401, 403, 403, 204],
  'getLectureProgress':             [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'saveLectureProgress':            [401, 403, 200, 403, 403, 401, 403, 403, 200],
  'getContinueWatching':            [401, 200, 200, 200, 200, 401, 200, 200, 200],

  // Reels                          guest stud enrl unbd revk dltd pend othr ownr
  'listReels':                      [200, 200, 200, 200, 200, 401, 200, 200, 200],
  'getReelStreamFile':              [200, 200, 200, 200, 200, 200, 200, 200, 200],
  'listMyReels':                    [401, 403, 403, 403, 403, 401, 403, 200, 200],
  'createReel':                     [401, 403, 403, 403, 403, 401, 403, 201, 201],
  'deleteReel':                     [401, 403, 403, 403, 403, 401, 403, 403, 204],

  // Uploads and images             guest stud enrl unbd revk dltd pend othr ownr
  'createUpload':                   [401, 403, 403, 403, 403, 401, 403, 403, 201],
  'getUpload':                      [401, 403, 403, 403, 403, 401, 403, 404, 200],
  'putUploadPart':                  [401, 403, 403, 403, 403, 401, 403, 404, 204],
  'completeUpload':                 [401, 403, 403, 403, 403, 401, 403, 404, 200],
  'cancelUpload':                   [401, 403, 403, 403, 403, 401, 403, 404, 204],
  'createImage':                    [401, 201, 201, 201, 201, 401, 201, 201, 201],
  'createImage/cover':              [401, 403, 403, 403, 403, 401, 403, 201, 201],
  'getImage':                       [200, 200, 200, 200, 200, 401, 200, 200, 200],
  'getImage/question':              [404, 404, 200, 200, 200, 401, 404, 404, 200],
  'getImage/chat':                  [404, 404, 200, 200, 404, 401, 404, 404, 200],

  // Subscription codes             guest stud enrl unbd revk dltd pend othr ownr
  'createCodes':                    [401, 403, 403, 403, 403, 401, 403, 403, 201],
  'listCodes':                      [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'exportCodes':                    [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'revokeCode':                     [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'resetCodeDevices':               [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'redeemCode':                     [401, 200, 200, 200, 200, 401, 200, 200, 409],
  'redeemCode/used':                [401, 409, 200, 200, 409, 401, 409, 409, 409],
  'bindDevice':                     [401, 403, 200, 200, 403, 401, 403, 403, 200],

  // Quizzes                        guest stud enrl unbd revk dltd pend othr ownr
  'createQuiz':                     [401, 403, 403, 403, 403, 401, 403, 403, 201],
  'getQuiz':                        [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'replaceQuiz':                    [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'deleteQuiz':                     [401, 403, 403, 403, 403, 401, 403, 403, 204],
  'getQuizOverview':                [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'getQuizOverview/draft':          [401, 404, 404, 404, 404, 401, 404, 404, 200],
  'startAttempt':                   [401, 403, 201, 403, 403, 401, 403, 403, 201],
  'startAttempt/draft':             [401, 404, 404, 404, 404, 401, 404, 404, 201],
  'submitAttempt':                  [401, 403, 201, 403, 403, 401, 403, 403, 201],
  'submitAttempt/ofRevoked':        [401, 404, 404, 404, 201, 401, 404, 404, 404],
  'getAttempt':                     [401, 404, 200, 200, 404, 401, 404, 404, 200],
  'getAttempt/ofRevoked':           [401, 404, 404, 404, 200, 401, 404, 404, 200],

  // Progress and reports           guest stud enrl unbd revk dltd pend othr ownr
  'getMyProgress':                  [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'getMyScores':                    [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'listMyAttempts':                 [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'listMyIncorrectAnswers':         [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'listCourseStudents':             [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'exportCourseStudents':           [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'getCourseStudent':               [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'getStudentScores':               [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'listStudentAttempts':            [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'listQuizReports':                [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'getQuizStatistics':              [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'listNotAttemptedStudents':       [401, 403, 403, 403, 403, 401, 403, 403, 200],
  'exportQuizAttempts':             [401, 403, 403, 403, 403, 401, 403, 403, 200],

  // Chat                           guest stud enrl unbd revk dltd pend othr ownr
  'openThread':                     [401, 403, 201, 403, 403, 401, 403, 403, 201],
  'listThreads':                    [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'getUnreadThreadCount':           [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'getThread':                      [401, 404, 200, 200, 404, 401, 404, 404, 200],
  'listMessages':                   [401, 404, 200, 200, 404, 401, 404, 404, 200],
  'listMessages/ofRevoked':         [401, 404, 404, 404, 200, 401, 404, 404, 200],
  'thread:join':                    [401, 404, 200, 200, 404, 401, 404, 404, 200],
  'thread:leave':                   [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'message:send':                   [401, 404, 200, 403, 404, 401, 404, 404, 200],
  'message:send/ofRevoked':         [401, 404, 404, 404, 403, 401, 404, 404, 200],
  'message:read':                   [401, 404, 200, 200, 404, 401, 404, 404, 200],
  'typing':                         [401, 404, 200, 403, 404, 401, 404, 404, 200],

  // Notifications                  guest stud enrl unbd revk dltd pend othr ownr
  'listNotifications':              [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'listUnreadNotifications':        [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'markNotificationsRead':          [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'getNotificationPreferences':     [401, 200, 200, 200, 200, 401, 200, 200, 200],
  'setNotificationTypeMute':        [401, 200, 200, 200, 200, 401, 200, 200, 200],
  // The teacher can still write to a revoked student, who can therefore mute the course.
  'setNotificationCourseMute':      [401, 404, 200, 200, 200, 401, 404, 404, 404],
};
