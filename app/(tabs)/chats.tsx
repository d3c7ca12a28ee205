import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ChatsScreenFrame } from '@/components/chat/ChatsScreenFrame';
import { StudentChats } from '@/components/chat/StudentChats';
import { TeacherChats } from '@/components/chat/TeacherChats';
import { SignInPrompt } from '@/components/ui/SignInPrompt';
import { useUser } from '@/hooks/app/useUser';

export default function ChatsScreen(): ReactNode {
  const { t } = useLingui();
  const user = useUser();

  if (user) return user.role === 'teacher' ? <TeacherChats /> : <StudentChats />;
  return (
    <ChatsScreenFrame>
      <SignInPrompt
        icon="chatbubbles-outline"
        title={t`Ask your teacher`}
        message={t`Sign in to send your questions and photos to the teachers of your courses.`}
      />
    </ChatsScreenFrame>
  );
}
