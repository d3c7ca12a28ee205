import type { I18n, MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import dayjs from 'dayjs';
import { formatDay, formatTime } from '../format/dates';
import type { DeliveryStatus } from './message-rows';
import type { Thread } from './types';

export const STATUS_LABELS: Record<DeliveryStatus, MessageDescriptor> = {
  sending: msg({ message: 'Sending', context: 'message status' }),
  refused: msg({ message: 'Not sent', context: 'message status' }),
  sent: msg({ message: 'Sent', context: 'message status' }),
  read: msg({ message: 'Read', context: 'message status' }),
};

export function getOtherUserName(i18n: I18n, thread: Thread): string {
  return thread.otherUserName ?? i18n.t(thread.access === 'owner' ? msg`Student` : msg`Teacher`);
}

/** The time for today, otherwise the day. */
export function formatActivityTime(i18n: I18n, time: string): string {
  return dayjs().isSame(time, 'day') ? formatTime(i18n, time) : formatDay(i18n, time);
}
