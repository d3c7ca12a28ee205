import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconCircle } from '@/components/ui/IconCircle';
import { openSignIn } from '@/lib/navigation';

export function GuestCard(): ReactNode {
  const { t } = useLingui();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconCircle icon="person-outline" size={56} />
        <View className="flex-1">
          <AppText variant="label">{t`You're browsing as a guest`}</AppText>
          <AppText variant="caption" color="textMuted">
            {t`Sign in to join courses, take quizzes and ask your teachers.`}
          </AppText>
        </View>
      </View>
      <Button label={t`Sign in`} onPress={openSignIn} />
    </Card>
  );
}
