import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import type { AttemptControls } from '@/hooks/quiz/useAttemptProgress';

/** Enabled once every question is answered. */
export function SubmitButton({
  controls,
  className,
}: {
  controls: AttemptControls;
  className?: string;
}): ReactNode {
  const { t } = useLingui();
  return (
    <Button
      label={t({ message: 'Submit', context: 'quiz' })}
      isDisabled={controls.answers.includes(null)}
      onPress={controls.submitAnswers}
      className={className}
    />
  );
}
