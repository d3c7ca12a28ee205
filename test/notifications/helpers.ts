import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { getDeviceServices } from '@/lib/device/services';
import { pollNotifications } from '@/lib/notifications/poll';
import { mockRoute } from '../support/mock-api';
import { signIn } from '../support/users';

/** The server's notifications of one student, behind the mocked routes. */
export class FakeInbox {
  /** Newest first. */
  items = [];
  private time = Date.now();

  constructor({ unreadLimit = 30 } = {}) {
    this.unreadLimit = unreadLimit;
    mockRoute('GET /notifications/unread', () => this.getUnread());
    mockRoute('GET /notifications', ({ query }) => ({
      items: this.items.filter(({ type }) => type === (query.type ?? type)),
      nextCursor: null,
      unreadCount: this.getUnread().unreadCount,
    }));
    mockRoute('POST /notifications/read', ({ body }) => {
      this.markRead(body.ids);
      return { unreadCount: this.getUnread().unreadCount };
    });
  }

  getUnread() {
    const items = this.items.filter(({ read }) => !read);
    return { items: items.slice(0, this.unreadLimit), unreadCount: items.length };
  }

  addLecture(overrides = {}) {
    return this.add({ type: 'new_lecture', lectureTitle: 'Capacitors', ...overrides });
  }

  addReply(threadId = 'thread-1', replyPreview = 'The charge is constant') {
    const previous = this.items.find(({ targetId, read }) => targetId === threadId && !read);
    this.items = this.items.filter((item) => item !== previous);
    return this.add({
      id: previous?.id ?? randomUUID(),
      type: 'chat_reply',
      targetId: threadId,
      replyCount: (previous?.replyCount ?? 0) + 1,
      replyPreview,
    });
  }

  markRead(ids?) {
    this.items = this.items.map((item) =>
      !ids || ids.includes(item.id) ? { ...item, read: true } : item,
    );
  }

  private add(fields) {
    const notification = {
      id: randomUUID(),
      targetId: randomUUID(),
      read: false,
      createdAt: new Date(this.time++).toISOString(),
      courseId: 'course-1',
      courseTitle: 'Physics',
      teacherName: 'Haider',
      lectureTitle: null,
      replyCount: 0,
      replyPreview: null,
      isMuted: false,
      ...fields,
    };
    this.items = [notification, ...this.items];
    return notification;
  }
}

/** Signs in a student whose phone has already polled once, with the app in `appState`. */
export async function setUpStudent(appState, inboxOptions?) {
  AppState.currentState = appState;
  const inbox = new FakeInbox(inboxOptions);
  const user = await signIn();
  await pollNotifications();
  return { inbox, user, device: getDeviceServices().notifications };
}
