import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { CourseCover } from '@/components/courses/CourseCover';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { ListRow } from '@/components/ui/ListRow';
import { type RedeemedCourse, useRedemption } from '@/hooks/codes/useRedemption';
import { REDEMPTION_MESSAGES } from '@/lib/codes/redemption-messages';

interface UnboundCourseCardProps {
  course: RedeemedCourse;
  onUnlocked(course: RedeemedCourse): void;
}

/** Offers "Use this device" for a subscription that is not bound to this phone. */
export function UnboundCourseCard({ course, onUnlocked }: UnboundCourseCardProps): ReactNode {
  const { t } = useLingui();
  const redemption = useRedemption(onUnlocked);
  return (
    <Card className="gap-2 px-4 pb-4 pt-1">
      <ListRow
        title={course.title}
        subtitle={t`You're subscribed, but not on this device yet.`}
        leading={
          <CourseCover course={course} className="h-14 w-14 rounded-control" iconSize={24} />
        }
      />
      <ErrorNotice error={redemption.error} messages={REDEMPTION_MESSAGES} />
      <Button
        label={t`Use this device`}
        icon="phone-portrait-outline"
        isLoading={redemption.isPending}
        onPress={() => redemption.mutate({ courseId: course.id })}
      />
    </Card>
  );
}
