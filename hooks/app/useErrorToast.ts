import { useLingui } from '@lingui/react/macro';
import { describeError, type ErrorMessages } from '@/lib/api/error-messages';
import { showToast } from '@/lib/toast';

/** Returns an `onError` handler that shows the failure in a toast. */
export function useErrorToast(messages?: ErrorMessages): (error: unknown) => void {
  const { i18n } = useLingui();
  return (error) => showToast(describeError(i18n, error, messages), 'danger');
}
