import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CourseCover } from './CourseCover';

interface CourseCardProps {
  course: { title: string; subject: string; coverUrl: string | null };
  /** The line under the title. */
  details: string;
  /** A row of tags under the details. */
  children?: ReactNode;
  onPress(): void;
}

export function CourseCard({ course, details, children, onPress }: CourseCardProps): ReactNode {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3 p-2.5">
      <CourseCover course={course} className="h-[88px] w-24 rounded-control" />
      <View className="flex-1">
        <AppText variant="label" numberOfLines={2}>
          {course.title}
        </AppText>
        <AppText variant="caption" color="textMuted" numberOfLines={2}>
          {details}
        </AppText>
        {children ? <View className="flex-row flex-wrap gap-1.5 pt-1.5">{children}</View> : null}
      </View>
    </Card>
  );
}
