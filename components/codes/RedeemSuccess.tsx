import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CourseCover } from '@/components/courses/CourseCover';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { RedeemedCourse } from '@/hooks/codes/useRedemption';

interface RedeemSuccessProps {
  course: RedeemedCourse;
  onContinue(): void;
}

export function RedeemSuccess({ course, onContinue }: RedeemSuccessProps): ReactNode {
  const { t } = useLingui();
  return (
    <Screen
      header={<ScreenHeader navigation="close" />}
      footer={<Button label={t`Start learning`} onPress={onContinue} />}
    >
      <ScreenScrollView>
        <View className="items-center gap-2 py-4">
          <IconCircle icon="checkmark" tone="success" size={80} />
          <AppText role="heading" variant="title" isCentered aria-live="polite">
            {t`You're subscribed`}
          </AppText>
          <AppText color="textMuted" isCentered>
            {t`All of this course's lectures and quizzes are now open on this device.`}
          </AppText>
        </View>
        <Card className="gap-3 p-3">
          <CourseCover course={course} className="h-36 rounded-control" iconSize={56} />
          <AppText variant="heading" isCentered>
            {course.title}
          </AppText>
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
