import type { I18n } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { isolateText, joinDetails } from '../format/bidi';
import type { Alert, Notification, NotificationType } from './types';

export interface NotificationText {
  title: string;
  body: string;
  /** The course's title. */
  subtitle?: string;
}

export function formatTypeName(i18n: I18n, type: NotificationType): string {
  return i18n.t(type === 'new_lecture' ? msg`New lectures` : msg`Teacher replies`);
}

export function describeNotification(i18n: I18n, notification: Notification): NotificationText {
  const { type, courseTitle: subtitle, lectureTitle, replyCount, replyPreview } = notification;
  if (type === 'new_lecture') {
    const title = i18n.t(msg({ message: 'New lecture', context: 'notification' }));
    return { title, subtitle, body: lectureTitle ?? '' };
  }
  const teacherName = isolateText(notification.teacherName);
  const title = i18n.t(
    msg`${plural(replyCount, {
      one: `Reply from ${teacherName}`,
      other: `${replyCount} replies from ${teacherName}`,
    })}`,
  );
  return { title, subtitle, body: replyPreview?.replace(/\s+/g, ' ') ?? i18n.t(msg`Image`) };
}

export function describeAlert(i18n: I18n, alert: Alert): NotificationText {
  if (alert.kind === 'single') return describeNotification(i18n, alert.notification);
  const { unreadCount, notifications } = alert;
  const courseTitles = new Set(notifications.map(({ courseTitle }) => courseTitle));
  return {
    title: i18n.t(
      msg`${plural(unreadCount, {
        one: '1 new notification',
        other: `${unreadCount} new notifications`,
      })}`,
    ),
    body: joinDetails(i18n, [...courseTitles]),
  };
}
