import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useIsUploadingQuestionImage } from '@/hooks/builder/useQuestionImageUpload';
import type { QuizBuilderState } from '@/hooks/builder/useQuizBuilder';
import type { ErrorMessages } from '@/lib/api/error-messages';

const SAVE_ERROR_MESSAGES: ErrorMessages = {
  network_error: msg`We couldn't connect. Your work is kept on this phone, so try again when you're online.`,
  image_unknown: msg`This question's image has expired. Add it again.`,
};

export function SaveButtons({
  builder,
  isPublished,
}: {
  builder: QuizBuilderState;
  isPublished: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { pendingRequest, submit } = builder;
  const isBusy =
    useIsUploadingQuestionImage() || pendingRequest !== undefined || builder.isFinished;

  return (
    <>
      <ErrorNotice error={builder.error} messages={SAVE_ERROR_MESSAGES} />
      {isPublished ? (
        <Button
          label={t`Save changes`}
          isLoading={pendingRequest !== undefined}
          isDisabled={isBusy || !builder.isDirty}
          onPress={() => submit(true)}
        />
      ) : (
        <View className="flex-row gap-2">
          <Button
            label={t`Publish the quiz`}
            className="shrink grow"
            isLoading={pendingRequest?.published === true}
            isDisabled={isBusy}
            onPress={() => submit(true)}
          />
          <Button
            variant="secondary"
            label={t`Save as draft`}
            className="shrink"
            isLoading={pendingRequest?.published === false}
            isDisabled={isBusy}
            onPress={() => submit(false)}
          />
        </View>
      )}
    </>
  );
}
