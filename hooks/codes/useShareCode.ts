import { useLingui } from '@lingui/react/macro';
import { useErrorToast } from '@/hooks/app/useErrorToast';
import { createShareMessage, type SubscriptionCode } from '@/lib/codes/descriptions';
import { getDeviceServices } from '@/lib/device/services';

/** Returns a function that opens the share sheet with a code and its instructions. */
export function useShareCode(courseTitle: string): (code: SubscriptionCode) => void {
  const { i18n } = useLingui();
  const showError = useErrorToast();
  return (code) => {
    const message = createShareMessage(i18n, code, courseTitle);
    getDeviceServices().sharing.shareText(message).catch(showError);
  };
}
