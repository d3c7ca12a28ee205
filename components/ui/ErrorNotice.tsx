import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { describeError, type ErrorMessages } from '@/lib/api/error-messages';
import { Notice } from './Notice';

/** A failed action's message. It renders nothing while `error` is null. */
export function ErrorNotice({
  error,
  messages,
}: {
  error: unknown;
  messages?: ErrorMessages;
}): ReactNode {
  const { i18n } = useLingui();
  return error ? <Notice message={describeError(i18n, error, messages)} /> : null;
}
