import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useIsOtherUserTyping } from '@/hooks/chat/useIsOtherUserTyping';
import { getOtherUserName } from '@/lib/chat/labels';
import type { Thread } from '@/lib/chat/types';

/** The other person, who leads to the student's page for a teacher and to the course otherwise. */
export function ThreadHeader({ thread }: { thread: Thread }): ReactNode {
  const { t, i18n } = useLingui();
  const isTyping = useIsOtherUserTyping(thread.id);
  const name = getOtherUserName(i18n, thread);
  const detailsPath =
    thread.access === 'owner'
      ? `/teacher/courses/${thread.courseId}/students/${thread.studentId}`
      : `/courses/${thread.courseId}`;

  return (
    <ScreenHeader
      leading={
        <Pressable
          role="link"
          onPress={() => router.navigate(detailsPath)}
          className="shrink flex-row items-center gap-3 active:opacity-60"
        >
          <Avatar name={name} />
          <View className="shrink">
            <AppText role="heading" variant="label" weight="bold" numberOfLines={1}>
              {name}
            </AppText>
            <AppText variant="caption" color={isTyping ? 'accent' : 'textMuted'} numberOfLines={1}>
              {isTyping ? t`Typing…` : thread.courseTitle}
            </AppText>
          </View>
        </Pressable>
      }
    />
  );
}
