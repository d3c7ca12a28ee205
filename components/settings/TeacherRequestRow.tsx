import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconCircle } from '@/components/ui/IconCircle';
import { ListRow } from '@/components/ui/ListRow';
import { Tag } from '@/components/ui/Tag';
import { updateProfile } from '@/lib/accounts/profile';
import type { User } from '@/lib/api/types';

export function TeacherRequestRow({ status }: { status: User['teacherStatus'] }): ReactNode {
  const { t } = useLingui();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // Fixed when the sheet opens, so its text does not change while it closes.
  const [isWithdrawing, setIsWithdrawing] = useState(false);
  const update = useMutation({
    mutationFn: () => updateProfile({ requestTeacherRole: !isWithdrawing }),
    onSuccess: () => setIsSheetVisible(false),
  });
  const icon = <IconCircle icon="school-outline" size={40} />;

  function openSheet(): void {
    update.reset();
    setIsWithdrawing(status === 'pending');
    setIsSheetVisible(true);
  }

  const sheetText = isWithdrawing
    ? {
        title: t`Your request is under review`,
        message: t`Your teaching tools appear by themselves once it's approved.`,
        confirmLabel: t`Withdraw the request`,
        cancelLabel: t`Keep waiting`,
      }
    : {
        title: t`Teach on Mirqat`,
        message: t`Once we approve your request, you can publish courses and quizzes and give your students subscription codes.`,
        confirmLabel: t`Send the request`,
      };

  return (
    <>
      {status === 'none' && (
        <ListRow
          title={t`Request a teacher account`}
          leading={icon}
          hasChevron
          onPress={openSheet}
        />
      )}
      {status === 'pending' && (
        <ListRow
          title={t`Teacher request`}
          leading={icon}
          trailing={<Tag label={t`Pending`} tone="warning" />}
          onPress={openSheet}
        />
      )}
      {status === 'approved' && (
        <ListRow
          title={t`Teacher account`}
          leading={icon}
          trailing={<Tag label={t`Approved`} tone="success" />}
        />
      )}
      <ConfirmSheet
        {...sheetText}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        icon="school-outline"
        isDestructive={isWithdrawing}
        isLoading={update.isPending}
        onConfirm={update.mutate}
      >
        <ErrorNotice error={update.error} />
      </ConfirmSheet>
    </>
  );
}
