import { api } from '../api/client';
import { invalidateQueryGroups } from '../api/query-client';
import { createSerialQueue } from '../serial-queue';
import { sessionStore } from '../session/store';
import { Collection } from '../storage/collection';
import { type AlertHistory, selectNewNotifications, updateAlertHistory } from './alert-history';
import { createAlerts, presentAlert, reconcileAlerts } from './alerts';

const HISTORY_KEY = 'history';

const alertHistories = new Collection<AlertHistory>('notification-alerts');

async function fetchAndAlert(): Promise<number> {
  const { user } = sessionStore.getState();
  if (user?.role !== 'student') return 0;
  const unread = await api.get('/notifications/unread');
  const history = await alertHistories.get(user.id, HISTORY_KEY);
  // Saved before alerting, so an app that is killed in between misses an alert but repeats none.
  await alertHistories.put(user.id, HISTORY_KEY, updateAlertHistory(history, unread));

  const newNotifications = selectNewNotifications(history, unread);
  if (newNotifications.some(({ type }) => type === 'new_lecture')) {
    void invalidateQueryGroups('courses', 'progress');
  }
  const alerts = createAlerts(newNotifications, unread.unreadCount);
  // A failure of the system's tray must not withhold the count from the bell.
  await Promise.allSettled([
    reconcileAlerts(user.id, unread),
    ...alerts.map((alert) => presentAlert(user.id, alert)),
  ]);
  return unread.unreadCount;
}

const runSerially = createSerialQueue();
let queuedPoll: Promise<number> | undefined;

function startQueuedPoll(): Promise<number> {
  queuedPoll = undefined;
  return fetchAndAlert();
}

/**
 * Fetches the unread notifications, alerts for the new ones and returns the unread count. Socket
 * events and the background task both alert through it. Polls run one at a time, so each sees the
 * history of the one before; calls made during a poll share the next one.
 */
export function pollNotifications(): Promise<number> {
  queuedPoll ??= runSerially(startQueuedPoll);
  return queuedPoll;
}
