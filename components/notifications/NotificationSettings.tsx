import type { ReactNode } from 'react';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import { usePreferences } from '@/hooks/notifications/usePreferences';
import { PermissionCard } from './PermissionCard';
import { PreferenceSwitches } from './PreferenceSwitches';

export function NotificationSettings(): ReactNode {
  const query = usePreferences();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <QueryView query={query}>
      {(preferences) => (
        <ScreenScrollView refreshControl={refreshControl}>
          <PermissionCard />
          <PreferenceSwitches preferences={preferences} />
        </ScreenScrollView>
      )}
    </QueryView>
  );
}
