import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Tone } from '@/lib/theme/tones';
import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

/** An icon, a sentence and the next action. Also the shape of locked, error and success states. */
export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    // Large text can outgrow a small screen. Inside a list this fits its content and never scrolls.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow items-center justify-center gap-2 px-6 py-8"
    >
      <View className="mb-2 rounded-full bg-surface p-5">
        <IconCircle icon={icon} tone={tone} size={92} />
      </View>
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      {message ? (
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      ) : null}
      {action && <Button {...action} className="mt-3 min-w-32" />}
    </ScrollView>
  );
}
