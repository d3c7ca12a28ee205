import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { openSignIn } from '@/lib/navigation';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

/** What a guest sees in place of a screen that needs an account. */
export function SignInPrompt(props: { icon: IconName; title: string; message: string }): ReactNode {
  const { t } = useLingui();
  return <EmptyState {...props} action={{ label: t`Sign in`, onPress: openSignIn }} />;
}
