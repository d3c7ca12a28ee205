import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useUser } from '@/hooks/app/useUser';

export function ReelsEmptyState(): ReactNode {
  const { t } = useLingui();
  const role = useUser()?.role;
  if (role === 'teacher') {
    return (
      <EmptyState
        icon="play-circle-outline"
        title={t`No reels yet`}
        message={t`Explain one idea in up to 90 seconds, and students will find your courses.`}
        action={{ label: t`New reel`, onPress: () => router.navigate('/teacher/reels/new') }}
      />
    );
  }
  return (
    <EmptyState
      icon="play-circle-outline"
      title={t`No reels yet`}
      message={
        role === 'student'
          ? t`Short clips from the teachers you subscribe to appear here.`
          : t`Short clips from teachers appear here.`
      }
      action={{ label: t`Browse courses`, onPress: () => router.navigate('/') }}
    />
  );
}
