import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { RedeemForm } from '@/components/codes/RedeemForm';
import { RedeemSuccess } from '@/components/codes/RedeemSuccess';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SignInPrompt } from '@/components/ui/SignInPrompt';
import { useUser } from '@/hooks/app/useUser';
import { type RedeemedCourse, refreshUnlockedContent } from '@/hooks/codes/useRedemption';
import { finishFlow } from '@/lib/navigation';

export default function RedeemScreen(): ReactNode {
  const { t } = useLingui();
  const { courseId, next } = useLocalSearchParams<{ courseId?: string; next?: string }>();
  const user = useUser();
  const [unlockedCourse, setUnlockedCourse] = useState<RedeemedCourse | null>(null);

  function skipRedemption(): void {
    // The screen that led here may still hold a saved copy in which the course is locked.
    refreshUnlockedContent();
    finishFlow(next);
  }

  function openUnlockedCourse({ id }: RedeemedCourse): void {
    // `next` belongs to `courseId`, which a code of another course leaves locked.
    const isRequestedCourse = courseId ? id === courseId : Boolean(next);
    if (isRequestedCourse) finishFlow(next);
    else router.replace(`/courses/${id}`);
  }

  if (!user) {
    return (
      <Screen header={<ScreenHeader title={t`Redeem a code`} />}>
        <SignInPrompt
          icon="ticket-outline"
          title={t`Sign in to redeem your code`}
          message={t`Your subscription is saved to your account.`}
        />
      </Screen>
    );
  }
  if (unlockedCourse) {
    return (
      <RedeemSuccess
        course={unlockedCourse}
        onContinue={() => openUnlockedCourse(unlockedCourse)}
      />
    );
  }
  return <RedeemForm courseId={courseId} onUnlocked={setUnlockedCourse} onSkip={skipRedemption} />;
}
