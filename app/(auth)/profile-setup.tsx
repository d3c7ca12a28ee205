import { useLingui } from '@lingui/react/macro';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useCallback, useState } from 'react';
import { AuthHeading } from '@/components/accounts/AuthHeading';
import { NameField } from '@/components/accounts/NameField';
import { SignOutSheet } from '@/components/accounts/SignOutSheet';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconCircle } from '@/components/ui/IconCircle';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useProfileForm } from '@/hooks/accounts/useProfileForm';
import { useUser } from '@/hooks/app/useUser';
import { continueSignIn } from '@/lib/accounts/sign-in';
import { goBack } from '@/lib/navigation';
import { showToast } from '@/lib/toast';

export default function ProfileSetupScreen(): ReactNode {
  const { t } = useLingui();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const user = useUser();
  const [requestTeacherRole, setRequestTeacherRole] = useState(false);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);
  const form = useProfileForm('', () => {
    if (requestTeacherRole) showToast(t`Your teacher request was sent. Follow it in Settings.`);
  });

  // The rest of the app needs a name, so the only other way out is to sign out.
  usePreventRemove(user?.displayName === null, () => setIsSignOutVisible(true));
  useFocusEffect(
    useCallback(() => {
      if (isSignOutVisible) return;
      if (!user) goBack();
      else if (user.displayName !== null) continueSignIn(user, next);
    }, [isSignOutVisible, user, next]),
  );

  return (
    <Screen
      header={<ScreenHeader navigation="close" onNavigate={() => setIsSignOutVisible(true)} />}
      offlineMessage={t`No connection. Connect to save your name.`}
      footer={
        <Button
          label={t`Save and continue`}
          isLoading={form.isSaving}
          onPress={() => form.save({ requestTeacherRole })}
        />
      }
    >
      <ScreenScrollView contentContainerStyle={{ gap: 18 }}>
        <AuthHeading
          title={t`Welcome to Mirqat`}
          message={t`Use your real name, so your teachers and students know you.`}
        />
        <NameField form={form} />
        <ErrorNotice error={form.saveError} />
        <RowGroup>
          <SwitchRow
            title={t`I'm a teacher`}
            subtitle={t`We'll review your request. Until then, you can use Mirqat as a student.`}
            leading={<IconCircle icon="school-outline" />}
            value={requestTeacherRole}
            onChange={setRequestTeacherRole}
          />
        </RowGroup>
      </ScreenScrollView>
      <SignOutSheet isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </Screen>
  );
}
