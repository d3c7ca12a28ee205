import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';

export function ChatsScreenFrame(props: { action?: ReactNode; children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const header = (
    <ScreenHeader navigation="none" title={t`Chats`}>
      {props.action}
    </ScreenHeader>
  );
  return (
    <Screen isTab header={header}>
      {props.children}
    </Screen>
  );
}
