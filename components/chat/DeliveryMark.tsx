import type { ReactNode } from 'react';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { DeliveryStatus } from '@/lib/chat/message-rows';
import type { ColorToken } from '@/lib/theme/tokens';

const STATUS_ICONS: Record<DeliveryStatus, IconName> = {
  sending: 'time-outline',
  refused: 'alert-circle',
  sent: 'checkmark',
  read: 'checkmark-done',
};

export function DeliveryMark(props: { status: DeliveryStatus; color: ColorToken }): ReactNode {
  return <Icon name={STATUS_ICONS[props.status]} size={16} color={props.color} />;
}
