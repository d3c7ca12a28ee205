import { useLingui } from '@lingui/react/macro';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { UploadTabBadge } from '@/components/uploads/UploadTabBadge';
import { useUser } from '@/hooks/app/useUser';
import { useUnreadThreadCount } from '@/hooks/chat/useUnreadThreadCount';
import { useActiveUploadCount } from '@/hooks/uploads/useActiveUploadCount';
import { type Tab, TabBar } from './TabBar';

export function RoleTabBar(props: BottomTabBarProps): ReactNode {
  const { t } = useLingui();
  const isTeacher = useUser()?.role === 'teacher';
  const unreadThreadCount = useUnreadThreadCount();
  const activeUploadCount = useActiveUploadCount();

  const tabs = {
    dashboard: {
      label: t`Dashboard`,
      icon: 'grid-outline',
      activeIcon: 'grid',
      badgeCount: activeUploadCount,
      Badge: UploadTabBadge,
    },
    index: { label: isTeacher ? t`Courses` : t`Home`, icon: 'home-outline', activeIcon: 'home' },
    reels: { label: t`Reels`, icon: 'play-circle-outline', activeIcon: 'play-circle' },
    progress: { label: t`Progress`, icon: 'stats-chart-outline', activeIcon: 'stats-chart' },
    chats: {
      label: t`Chats`,
      icon: 'chatbubbles-outline',
      activeIcon: 'chatbubbles',
      badgeCount: unreadThreadCount,
    },
    settings: { label: t`Settings`, icon: 'settings-outline', activeIcon: 'settings' },
  } satisfies Record<string, Omit<Tab, 'routeName'>>;

  const routeNames = props.state.routeNames as (keyof typeof tabs)[];
  return (
    <TabBar {...props} tabs={routeNames.map((routeName) => ({ routeName, ...tabs[routeName] }))} />
  );
}
