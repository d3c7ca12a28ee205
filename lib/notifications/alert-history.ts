import type { Schemas } from '../api/types';
import type { Notification } from './types';

type UnreadNotifications = Schemas['UnreadNotifications'];

/**
 * What this phone has already alerted for. Its size is bounded, because a notification leaves the
 * server's unread list either for good (read or deleted) or by falling behind `cutoffTime`.
 */
export interface AlertHistory {
  /** The `replyCount` of each notification in the last unread list, by id. */
  replyCounts: Record<string, number>;
  /** Unread notifications up to this time did not fit in an unread list, and never alert. */
  cutoffTime: number;
}

export function updateAlertHistory(
  history: AlertHistory | undefined,
  { items, unreadCount }: UnreadNotifications,
): AlertHistory {
  const oldestItem = items.at(-1);
  const isTruncated = oldestItem !== undefined && unreadCount > items.length;
  return {
    replyCounts: Object.fromEntries(items.map(({ id, replyCount }) => [id, replyCount])),
    cutoffTime: Math.max(
      history?.cutoffTime ?? 0,
      isTruncated ? Date.parse(oldestItem.createdAt) : 0,
    ),
  };
}

/** The lectures and replies that `history` has not seen. A first sign-in has no backlog. */
export function selectNewNotifications(
  history: AlertHistory | undefined,
  { items }: UnreadNotifications,
): Notification[] {
  if (!history) return [];
  return items.filter(({ id, replyCount, createdAt }) => {
    const seenReplyCount = history.replyCounts[id];
    if (seenReplyCount !== undefined) return replyCount > seenReplyCount;
    return Date.parse(createdAt) > history.cutoffTime;
  });
}
