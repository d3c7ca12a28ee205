import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useUser } from '@/hooks/app/useUser';
import { deleteAccount, getPublishedCourses } from '@/lib/accounts/deletion';
import { showToast } from '@/lib/toast';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function DeleteAccountSheet({ isVisible, onClose }: DeleteAccountSheetProps): ReactNode {
  const { t } = useLingui();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => {
      onClose();
      showToast(t`Your account was deleted.`);
    },
  });
  const publishedCourses = getPublishedCourses(deletion.error);

  function openCourse(courseId: string): void {
    onClose();
    router.navigate(`/teacher/courses/${courseId}`);
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={onClose}
      onClosed={deletion.reset}
      icon="trash-outline"
      title={t`Delete your account?`}
      message={t`This is permanent. If you sign in with this number again, you start a new account.`}
      confirmLabel={t`Delete permanently`}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={deletion.mutate}
    >
      {publishedCourses ? (
        <>
          <Notice message={t`Unpublish these courses first:`} />
          <RowGroup>
            {publishedCourses.map(({ id, title }) => (
              <ListRow key={id} title={title} hasChevron onPress={() => openCourse(id)} />
            ))}
          </RowGroup>
        </>
      ) : (
        <>
          <Consequences />
          <ErrorNotice error={deletion.error} />
        </>
      )}
    </ConfirmSheet>
  );
}

function Consequences(): ReactNode {
  const { t } = useLingui();
  const isTeacher = useUser()?.role === 'teacher';
  const consequences = [
    t`Your name, number, chats and chat images are erased.`,
    isTeacher
      ? t`Your profile, courses and reels disappear, and your students lose access.`
      : t`You lose your subscriptions, progress and results. Your codes can't be used again.`,
    t`You're signed out everywhere, and your data is removed from this phone.`,
  ];
  return (
    <View className="gap-2 rounded-control bg-dangerSurface p-3">
      {consequences.map((consequence) => (
        <View key={consequence} className="flex-row gap-2">
          <Icon name="remove-circle-outline" size={18} color="danger" />
          <AppText variant="caption" className="flex-1">
            {consequence}
          </AppText>
        </View>
      ))}
    </View>
  );
}
