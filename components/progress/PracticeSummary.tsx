import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { Practice } from '@/hooks/progress/usePractice';
import { formatFraction } from '@/lib/format/numbers';
import { goBack } from '@/lib/navigation';

export function PracticeSummary({ practice }: { practice: Practice }): ReactNode {
  const { t } = useLingui();
  const { correctCount, questionIndex: answeredCount } = practice;
  return (
    <ScreenScrollView>
      <View className="grow items-center justify-center gap-2 px-6">
        <ProgressRing percentage={(100 * correctCount) / answeredCount} size={132}>
          <AppText variant="title" maxFontSizeMultiplier={1.15}>
            {formatFraction(correctCount, answeredCount)}
          </AppText>
        </ProgressRing>
        <AppText role="heading" variant="heading" isCentered className="pt-3">
          {correctCount === answeredCount ? t`You got them all right!` : t`Review finished`}
        </AppText>
        <AppText color="textMuted" isCentered>
          {t`Practice doesn't change your scores. A question leaves this list when you get it right in its quiz.`}
        </AppText>
      </View>
      <Button label={t`Done`} onPress={goBack} />
      <Button
        variant="secondary"
        icon="refresh"
        label={t`Practise again`}
        onPress={practice.restartPractice}
      />
    </ScreenScrollView>
  );
}
