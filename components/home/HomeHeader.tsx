import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { BrandHeader } from '@/components/ui/BrandHeader';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useUser } from '@/hooks/app/useUser';
import { openRedeem, openSignIn } from '@/lib/navigation';

function isMorning(): boolean {
  const hour = new Date().getHours();
  return hour >= 4 && hour < 12;
}

export function HomeHeader(): ReactNode {
  const { t } = useLingui();
  const user = useUser();
  if (user?.role === 'teacher') return <ScreenHeader title={t`Courses`} navigation="none" />;

  const greeting = isMorning() ? t`Good morning` : t`Good evening`;
  return (
    <BrandHeader overline={user ? greeting : undefined} title={user?.displayName ?? t`Mirqat`}>
      {!user && <Button variant="link" label={t`Sign in`} onPress={openSignIn} />}
      <IconButton icon="ticket-outline" label={t`Enter subscription code`} onPress={openRedeem} />
      {user && <NotificationBell />}
    </BrandHeader>
  );
}
