import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { UploadSummary } from '@/components/uploads/UploadSummary';
import { endSession } from '@/lib/session/store';
import { MEBIBYTE } from '@/lib/uploads/file-size';
import { getJobs } from '@/lib/uploads/jobs';
import { publishTransfer } from '@/lib/uploads/progress';
import { enqueueUpload, runUploadQueue } from '@/lib/uploads/queue';
import { createCourseDetail } from '../editor/support';
import { getRequests, mockRoute } from '../support/mock-api';
import { renderApp } from '../support/render-app';
import { signInTeacher } from '../support/users';
import { createPickedFile, getPartStore, mockUploadApi } from './upload-api';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
  useKeepAwake: jest.fn(),
}));

const UPLOAD_PATH = '/teacher/courses/course-1/upload';
const LECTURE = {
  courseId: 'course-1',
  id: 'lecture-1',
  title: 'Capacitors',
  status: 'ready',
  hasNote: false,
};

let uploads;

beforeEach(async () => {
  jest.clearAllMocks();
  await signInTeacher();
  uploads = mockUploadApi();
  mockCourse();
  // The Dashboard lies behind these screens, and stays loading.
  mockRoute('GET /me/dashboard', () => new Promise(() => {}));
  mockRoute('POST /courses/course-1/lectures', LECTURE);
});

afterEach(() => act(() => endSession().then(runUploadQueue)));

function mockCourse(overrides = {}) {
  const course = { id: 'course-1', title: 'Physics', access: 'owner', lectures: [LECTURE] };
  mockRoute('GET /courses/course-1', { ...course, ...overrides });
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function chooseVideo({ sizeBytes = MEBIBYTE, durationSec = 60 } = {}) {
  const { uri, name } = createPickedFile(sizeBytes);
  const assets = [{ uri, fileName: name, duration: durationSec * 1000 }];
  launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  await pressButton('Choose a video');
}

async function chooseNote(sizeBytes = MEBIBYTE) {
  getDocumentAsync.mockResolvedValueOnce({ assets: [createPickedFile(sizeBytes)] });
  await pressButton(/Attach a PDF note/);
}

async function fillLectureForm() {
  await renderApp(UPLOAD_PATH);
  await chooseVideo();
  fireEvent.changeText(screen.getByLabelText('Lecture title'), 'Capacitors');
}

const listUploadedTargets = () => uploads.map((upload) => [upload.targetType, upload.targetId]);

describe('Lecture Upload', () => {
  test('creates the lecture, and sends its note before its video', async () => {
    await fillLectureForm();
    fireEvent.press(screen.getByRole('switch', { name: 'Free lecture' }));
    await chooseNote();
    await pressButton('Upload lecture');

    await screen.findByText('Uploaded. Preparing the video…');
    expect(getRequests('POST /courses/course-1/lectures')[0].body).toEqual({
      title: 'Capacitors',
      isFree: true,
    });
    expect(listUploadedTargets()).toEqual([
      ['note', 'lecture-1'],
      ['lecture', 'lecture-1'],
    ]);
  });

  test('the new lecture is in the Course Editor before the refetch answers', async () => {
    mockRoute('GET /courses/course-1', createCourseDetail({ id: 'course-1', lectures: [] }));
    await renderApp('/teacher/courses/course-1');
    await screen.findByText('No lectures yet');
    mockRoute('GET /courses/course-1', () => new Promise(() => {}));
    await pressButton('Add a lecture');
    await chooseVideo();
    fireEvent.changeText(screen.getByLabelText('Lecture title'), 'Capacitors');
    await pressButton('Upload lecture');
    await screen.findByText('Uploaded. Preparing the video…');
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Options for Capacitors' })).toBeOnTheScreen();
  });

  test('an empty form shows an error under each required field', async () => {
    await renderApp(UPLOAD_PATH);
    await pressButton('Upload lecture');
    expect(screen.getByText('Choose a video first.')).toBeOnTheScreen();
    expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
  });

  test('a video over 2 GB is refused when chosen, and its copy is deleted', async () => {
    await renderApp(UPLOAD_PATH);
    await chooseVideo({ sizeBytes: 2048 * MEBIBYTE + 1 });
    expect(screen.getByText(/larger than 2 GB/)).toBeOnTheScreen();
    expect(getPartStore().pickedFiles.size).toBe(0);
  });

  test('a note over 50 MB is refused when chosen', async () => {
    await renderApp(UPLOAD_PATH);
    await chooseNote(50 * MEBIBYTE + 1);
    expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
  });

  test('the input survives a failed request', async () => {
    mockRoute('POST /courses/course-1/lectures', () => Promise.reject(new Error('Lost')));
    await fillLectureForm();
    await pressButton('Upload lecture');
    await screen.findByText(/We couldn't connect/);

    mockRoute('POST /courses/course-1/lectures', LECTURE);
    await pressButton('Upload lecture');
    expect(await screen.findByText('Uploaded. Preparing the video…')).toBeOnTheScreen();
  });

  test('a video that cannot be kept leaves no empty lecture', async () => {
    mockRoute('DELETE /lectures/lecture-1', undefined);
    await fillLectureForm();
    getPartStore().pickedFiles.clear();
    await pressButton('Upload lecture');
    await screen.findByText(/We couldn't open this file/);
    expect(getRequests('DELETE /lectures/lecture-1')).toHaveLength(1);
  });

  test("a failed lecture takes a new video under the lecture's id", async () => {
    mockCourse({ lectures: [{ ...LECTURE, status: 'failed', failureReason: 'video_damaged' }] });
    await renderApp(`${UPLOAD_PATH}?lectureId=lecture-1`);
    await chooseVideo();
    await pressButton('Upload video');
    await waitFor(() => expect(listUploadedTargets()).toEqual([['lecture', 'lecture-1']]));
  });

  test('a ready lecture takes a note', async () => {
    await renderApp(`${UPLOAD_PATH}?lectureId=lecture-1`);
    await chooseNote();
    await pressButton('Upload note');
    await waitFor(() => expect(listUploadedTargets()).toEqual([['note', 'lecture-1']]));
  });

  test("another teacher's course shows no form", async () => {
    mockCourse({ access: 'not_enrolled' });
    await renderApp(UPLOAD_PATH);
    expect(await screen.findByText("Your account can't do this.")).toBeOnTheScreen();
  });
});

describe('Reel Upload', () => {
  test('creates the reel and sends its video', async () => {
    mockRoute('POST /reels', { id: 'reel-1' });
    await renderApp('/teacher/reels/new');
    await chooseVideo({ durationSec: 90 });
    await pressButton('Publish reel');
    await waitFor(() => expect(listUploadedTargets()).toEqual([['reel', 'reel-1']]));
  });

  test.each([
    [{ durationSec: 91 }, /up to 90 seconds long/],
    [{ sizeBytes: 100 * MEBIBYTE + 1 }, /larger than 100 MB/],
  ])('a video with %j is refused when chosen', async (video, expectedMessage) => {
    await renderApp('/teacher/reels/new');
    await chooseVideo(video);
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Upload Queue', () => {
  async function openQueueWithUpload() {
    const target = { targetType: 'lecture', targetId: 'lecture-1', title: 'Capacitors' };
    await enqueueUpload(target, createPickedFile(30 * MEBIBYTE));
    await renderApp('/teacher/uploads');
    await screen.findByText('Capacitors');
  }

  test('a paused upload shows how much the server holds', async () => {
    getPartStore().holdCall(2);
    await openQueueWithUpload();
    await pressButton('Pause upload');
    expect(await screen.findByText(/10 \/ 30 MB.*Paused/)).toBeOnTheScreen();
  });

  test('progress re-renders the summary but not the card around it', async () => {
    getPartStore().holdCall(2);
    await openQueueWithUpload();
    await screen.findByText(/\/ 30 MB/);
    const getSummaryProps = () => screen.UNSAFE_getByType(UploadSummary).props;
    const initialProps = getSummaryProps();

    act(() => publishTransfer(getJobs()[0], { bytesSent: 15 * MEBIBYTE }));

    expect(screen.getByText(/15 \/ 30 MB/)).toBeOnTheScreen();
    // A render of any ancestor up to the screen would give the summary a new props object.
    expect(getSummaryProps()).toBe(initialProps);
  });

  test('the screen stays awake only while bytes are being sent', async () => {
    getPartStore().holdCall(2);
    await openQueueWithUpload();
    expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
    expect(deactivateKeepAwake).not.toHaveBeenCalled();
    await pressButton('Pause upload');
    await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledTimes(1));
  });

  test('the reason for a failed encode arrives by itself', async () => {
    await openQueueWithUpload();
    await screen.findByText('Uploaded. Preparing the video…');
    Object.assign(uploads[0], { status: 'failed', failureReason: 'video_track_missing' });
    expect(await screen.findByText(/sound but no picture/)).toBeOnTheScreen();
  });

  test('a confirmed cancel empties the queue', async () => {
    getPartStore().holdCall(1);
    await openQueueWithUpload();
    await pressButton('Cancel upload');
    await pressButton('Yes, cancel it');
    expect(await screen.findByText('Nothing is uploading')).toBeOnTheScreen();
  });
});
