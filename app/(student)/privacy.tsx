import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';

const SECTIONS: { icon: IconName; title: MessageDescriptor; body: MessageDescriptor }[] = [
  {
    icon: 'shield-checkmark-outline',
    title: msg`What we never collect`,
    body: msg`Mirqat doesn't collect your location, read your contacts or show ads. There are no payments in the app, and we store no card details.`,
  },
  {
    icon: 'folder-open-outline',
    title: msg`What we keep`,
    body: msg`Your number, name and settings, your subscriptions, progress and quiz answers, your chats and what you upload. We also keep an ID for each phone you sign in on, to count your devices.`,
  },
  {
    icon: 'eye-outline',
    title: msg`Who can see it`,
    body: msg`Your teacher sees your name, devices, progress and results in their course. In the app, only you and the other person can open a chat. WhatsApp gets your number to deliver your verification code.`,
  },
  {
    icon: 'camera-outline',
    title: msg`Camera and photos`,
    body: msg`We ask for the camera only when you take a photo, and get only the files you choose. We remove location details from photos and videos.`,
  },
  {
    icon: 'trash-outline',
    title: msg`Deleting your data`,
    body: msg`Choose "Delete my account" in Settings. Your name, number, chats, progress and results are erased at once, and your chat images within 30 days. Teachers unpublish their courses first.`,
  },
];

export default function PrivacyScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <Screen header={<ScreenHeader title={t`Privacy`} />}>
      <ScreenScrollView>
        {SECTIONS.map(({ icon, title, body }) => (
          <Card key={icon} className="gap-2 p-4">
            <View className="flex-row items-center gap-3">
              <IconCircle icon={icon} size={40} />
              <AppText role="heading" variant="label" className="flex-1">
                {t(title)}
              </AppText>
            </View>
            <AppText color="textMuted">{t(body)}</AppText>
          </Card>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
