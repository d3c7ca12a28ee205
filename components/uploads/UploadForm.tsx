import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { LeaveGuard } from '@/components/ui/LeaveGuard';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { type FileField, UNREADABLE_FILE_MESSAGE } from '@/hooks/uploads/useFileField';
import { UploadFileError } from '@/lib/device/upload-files';

interface UploadFormProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  fileFields: FileField[];
  hasTypedText?: boolean;
  /** Shows the errors under the fields, and returns true if there are none. */
  validate(): boolean;
  submit(): Promise<void>;
  children: ReactNode;
}

/** The frame of an upload screen. After `submit` it gives way to the Upload Queue. */
export function UploadForm({
  title,
  subtitle,
  submitLabel,
  fileFields,
  hasTypedText = false,
  validate,
  submit,
  children,
}: UploadFormProps): ReactNode {
  const { t, i18n } = useLingui();
  const { mutate, error, isPending, isSuccess } = useMutation({
    mutationFn: submit,
    onError(submitError) {
      if (submitError instanceof UploadFileError) fileFields.forEach((field) => field.clear());
    },
  });
  useEffect(() => {
    if (isSuccess) router.dismissTo('/teacher/uploads');
  }, [isSuccess]);
  const hasInput = hasTypedText || fileFields.some((field) => field.file);

  return (
    <Screen
      header={<ScreenHeader title={title} subtitle={subtitle} />}
      offlineMessage={t`No connection. Connect to start the upload.`}
      footer={
        <>
          {error instanceof UploadFileError ? (
            <Notice message={i18n.t(UNREADABLE_FILE_MESSAGE)} />
          ) : (
            <ErrorNotice error={error} />
          )}
          <Button
            icon="cloud-upload-outline"
            label={submitLabel}
            isLoading={isPending || isSuccess}
            onPress={() => validate() && mutate()}
          />
        </>
      }
    >
      <ScreenScrollView>
        {children}
        <Notice
          tone="accent"
          message={t`The upload continues while you use the rest of the app.`}
        />
      </ScreenScrollView>
      <LeaveGuard isActive={hasInput && !isSuccess} />
    </Screen>
  );
}
