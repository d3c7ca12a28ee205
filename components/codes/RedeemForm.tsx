import { useLingui } from '@lingui/react/macro';
import { getStringAsync } from 'expo-clipboard';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconCircle } from '@/components/ui/IconCircle';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { type RedeemedCourse, useCurrentAccess, useRedemption } from '@/hooks/codes/useRedemption';
import { describeError } from '@/lib/api/error-messages';
import { CODE_LENGTH, findCode, hasExcludedCharacter } from '@/lib/codes/code-text';
import { REDEMPTION_MESSAGES } from '@/lib/codes/redemption-messages';
import { CodeField } from './CodeField';
import { UnboundCourseCard } from './UnboundCourseCard';

interface RedeemFormProps {
  courseId: string | undefined;
  onUnlocked(course: RedeemedCourse): void;
  /** Runs instead of showing the form when the user already has access to `courseId`. */
  onSkip(): void;
}

export function RedeemForm({ courseId, onUnlocked, onSkip }: RedeemFormProps): ReactNode {
  const { t, i18n } = useLingui();
  const [code, setCode] = useState('');
  const [inputError, setInputError] = useState<string>();
  const redemption = useRedemption(onUnlocked);
  const { data: courses = [], isFetched } = useCurrentAccess(courseId);
  const targetCourse = courses.find((course) => course.id === courseId);
  const unboundCourses = courses.filter((course) => course.access === 'device_not_bound');
  const hasAccess = targetCourse?.access === 'enrolled' || targetCourse?.access === 'owner';

  const skipForm = useEffectEvent(onSkip);
  useEffect(() => {
    if (hasAccess) skipForm();
  }, [hasAccess]);

  function changeCode(nextCode: string): void {
    if (redemption.isPending) return;
    setCode(nextCode);
    setInputError(
      hasExcludedCharacter(nextCode)
        ? t`Codes never contain 0, 1, O or I. Check the code again.`
        : undefined,
    );
    redemption.reset();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = findCode(await getStringAsync());
    if (pastedCode) changeCode(pastedCode);
    else setInputError(t`There's no code in what you copied.`);
  }

  function submitCode(): void {
    if (hasExcludedCharacter(code) || redemption.isPending) return;
    const isComplete = code.length === CODE_LENGTH;
    setInputError(isComplete ? undefined : t`Enter all 10 characters of the code.`);
    if (isComplete) redemption.mutate({ code });
  }

  const header = <ScreenHeader title={t`Redeem a code`} />;
  if (hasAccess || (courseId && !isFetched))
    return (
      <Screen header={header}>
        <RedeemSkeleton />
      </Screen>
    );

  const refusal = redemption.error
    ? describeError(i18n, redemption.error, REDEMPTION_MESSAGES)
    : undefined;
  return (
    <Screen
      header={header}
      offlineMessage={t`You need a connection to redeem a code.`}
      footer={<Button label={t`Redeem`} isLoading={redemption.isPending} onPress={submitCode} />}
    >
      <ScreenScrollView>
        {unboundCourses.map((course) => (
          <UnboundCourseCard key={course.id} course={course} onUnlocked={onUnlocked} />
        ))}
        {unboundCourses.length > 0 ? (
          <SectionTitle title={t`Have a new code?`} />
        ) : (
          <RedeemIntroduction title={targetCourse?.title} />
        )}
        <CodeField
          code={code}
          error={inputError ?? refusal}
          onChange={changeCode}
          onSubmit={submitCode}
        />
        <Button
          label={t`Paste the code`}
          icon="clipboard-outline"
          variant="secondary"
          onPress={pasteCode}
        />
        <AppText variant="caption" color="textMuted" isCentered>
          {t`No code yet? Codes come from the course's teacher.`}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

function RedeemIntroduction({ title }: { title?: string }): ReactNode {
  const { t } = useLingui();
  return (
    <View className="items-center gap-2 py-4">
      <IconCircle icon="ticket-outline" size={80} />
      <AppText role="heading" variant="title" isCentered>
        {t`Enter your subscription code`}
      </AppText>
      <AppText color="textMuted" isCentered>
        {title
          ? t`It unlocks every lecture and quiz of:`
          : t`It unlocks every lecture and quiz of your teacher's course.`}
      </AppText>
      {title ? (
        <AppText weight="semibold" color="accent" isCentered numberOfLines={2}>
          {title}
        </AppText>
      ) : null}
    </View>
  );
}

function RedeemSkeleton(): ReactNode {
  return (
    <View className="p-4">
      <Skeleton>
        <SkeletonBlock className="h-20 w-20 self-center rounded-full" />
        <SkeletonBlock className="h-6 w-2/3 self-center rounded-full" />
        <SkeletonBlock className="mb-12 h-4 w-5/6 self-center rounded-full" />
        <SkeletonBlock className="h-16 rounded-control" />
      </Skeleton>
    </View>
  );
}
