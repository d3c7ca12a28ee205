import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useSetPublished } from '@/hooks/editor/useCourseEditing';

export function PublishSwitch({
  course,
}: {
  course: { id: string; published: boolean };
}): ReactNode {
  const { t } = useLingui();
  const [isConfirming, setIsConfirming] = useState(false);
  const setPublished = useSetPublished(course.id);
  const isPublished = setPublished.isPending ? setPublished.variables : course.published;

  return (
    <>
      <SwitchRow
        title={t`Publish the course`}
        subtitle={
          isPublished
            ? t`Published. Everyone can find it.`
            : t`Draft. It's hidden from the course list.`
        }
        value={isPublished}
        isDisabled={setPublished.isPending}
        onChange={(shouldPublish) =>
          shouldPublish ? setPublished.mutate(true) : setIsConfirming(true)
        }
      />
      <ConfirmSheet
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        icon="eye-off-outline"
        title={t`Unpublish this course?`}
        message={t`It leaves the course list, and unused codes won't work until you publish it again. Subscribed students keep their access.`}
        confirmLabel={t`Unpublish`}
        cancelLabel={t`Keep it published`}
        onConfirm={() => {
          setIsConfirming(false);
          setPublished.mutate(false);
        }}
      />
    </>
  );
}
