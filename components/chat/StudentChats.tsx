import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { useOpenThread } from '@/hooks/chat/useOpenThread';
import { useEnrolledCourses } from '@/hooks/courses/useOwnCourses';
import { joinDetails } from '@/lib/format/bidi';
import { ChatsScreenFrame } from './ChatsScreenFrame';
import { ThreadList } from './ThreadList';

export function StudentChats(): ReactNode {
  const { t, i18n } = useLingui();
  const courses = useEnrolledCourses();
  const { openThread, isOpening } = useOpenThread();
  const [isChoosingCourse, setIsChoosingCourse] = useState(false);
  const hasCourses = courses.length > 0;
  const newChatAction = {
    label: t`New chat`,
    isLoading: isOpening,
    onPress: () => setIsChoosingCourse(true),
  };

  return (
    <ChatsScreenFrame
      action={hasCourses && <IconButton icon="create-outline" {...newChatAction} />}
    >
      <ThreadList
        emptyState={
          <EmptyState
            icon="chatbubbles-outline"
            title={t`No chats yet`}
            message={
              hasCourses
                ? t`Stuck on something? Send your teacher the question, or a photo of it.`
                : t`Subscribe to a course to ask its teacher your questions.`
            }
            action={
              hasCourses
                ? { ...newChatAction, label: t`Ask your teacher` }
                : { label: t`Browse courses`, onPress: () => router.navigate('/') }
            }
          />
        }
      />
      <ActionSheet
        isVisible={isChoosingCourse}
        onClose={() => setIsChoosingCourse(false)}
        title={t`Which course is your question about?`}
        actions={courses.map((course) => ({
          icon: 'chatbubble-outline',
          label: joinDetails(i18n, [course.title, course.teacherName]),
          onPress: () => openThread({ courseId: course.id }),
        }))}
      />
    </ChatsScreenFrame>
  );
}
