import { useLingui } from '@lingui/react/macro';
import Constants from 'expo-constants';
import { router, useFocusEffect } from 'expo-router';
import { type ReactNode, useCallback } from 'react';
import { NotificationSettingsRow } from '@/components/notifications/NotificationSettingsRow';
import { AccountActions } from '@/components/settings/AccountActions';
import { AppearanceCard } from '@/components/settings/AppearanceCard';
import { GuestCard } from '@/components/settings/GuestCard';
import { ProfileCard } from '@/components/settings/ProfileCard';
import { TeacherRequestRow } from '@/components/settings/TeacherRequestRow';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useRefreshControl } from '@/hooks/app/useRefreshControl';
import { useUser } from '@/hooks/app/useUser';
import { syncAccount } from '@/lib/accounts/sync';
import { isolateLtr } from '@/lib/format/bidi';

export default function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const user = useUser();
  const refreshControl = useRefreshControl(syncAccount);
  const version = isolateLtr(Constants.expoConfig?.version ?? '');
  useFocusEffect(useCallback(() => void syncAccount(), []));

  return (
    <Screen isTab header={<ScreenHeader title={t`Settings`} navigation="none" />}>
      <ScreenScrollView refreshControl={refreshControl}>
        {user ? <ProfileCard user={user} /> : <GuestCard />}
        <AppearanceCard />
        <RowGroup>
          {user?.role === 'student' && <NotificationSettingsRow />}
          {user && <TeacherRequestRow status={user.teacherStatus} />}
          <ListRow
            title={t`Privacy`}
            leading={<IconCircle icon="shield-checkmark-outline" size={40} />}
            hasChevron
            onPress={() => router.navigate('/privacy')}
          />
        </RowGroup>
        <AccountActions />
        <AppText variant="small" color="textMuted" isCentered>
          {t`Mirqat, version ${version}`}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
