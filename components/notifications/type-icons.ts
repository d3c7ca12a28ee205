import type { IconName } from '@/components/ui/Icon';
import type { NotificationType } from '@/lib/notifications/types';

export const TYPE_ICONS: Record<NotificationType, IconName> = {
  new_lecture: 'play',
  chat_reply: 'chatbubble-ellipses',
};
