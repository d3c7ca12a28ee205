import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { QuizBuilder } from '@/components/builder/QuizBuilder';

export default function NewQuizScreen(): ReactNode {
  const { courseId } = useLocalSearchParams<{ courseId?: string }>();
  return courseId ? <QuizBuilder courseId={courseId} /> : <Redirect href="/dashboard" />;
}
