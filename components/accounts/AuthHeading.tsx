import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Logo } from '@/components/ui/Logo';

interface AuthHeadingProps {
  title: string;
  message: string;
  children?: ReactNode;
}

export function AuthHeading({ title, message, children }: AuthHeadingProps): ReactNode {
  return (
    <View className="items-center pb-1 pt-3">
      <Logo size={72} />
      <AppText role="heading" variant="title" isCentered className="pb-2 pt-2.5">
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {message}
      </AppText>
      {children}
    </View>
  );
}
