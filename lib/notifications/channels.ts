import { getDeviceServices } from '../device/services';
import { i18n } from '../i18n';
import { formatTypeName } from './text';
import { NOTIFICATION_TYPES } from './types';

/** Creates an Android channel for each notification type, named in the current language. */
export function updateChannels(): Promise<void> {
  return getDeviceServices().notifications.setChannels(
    NOTIFICATION_TYPES.map((type) => ({ id: type, name: formatTypeName(i18n, type) })),
  );
}
