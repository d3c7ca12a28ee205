import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import type { Schemas } from '@/lib/api/types';
import { CompletionSummary } from './CompletionSummary';
import { ScoreChart } from './ScoreChart';

export function CourseProgressCard({ course }: { course: Schemas['CourseProgress'] }): ReactNode {
  return (
    <Card className="px-4 py-1">
      <CompletionSummary
        course={course}
        onPress={() => router.navigate(`/course-progress/${course.id}`)}
      />
      {course.recentScores.length > 0 && (
        <View className="-mt-2 pb-3">
          <ScoreChart points={course.recentScores} />
        </View>
      )}
    </Card>
  );
}
