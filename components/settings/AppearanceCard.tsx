import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { changePreferences } from '@/lib/accounts/profile';
import { type Settings, settingsStore } from '@/lib/settings';

// Each language is named in itself, so it can be found from the other one.
const LANGUAGES: { value: Settings['locale']; label: string }[] = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
];

export function AppearanceCard(): ReactNode {
  const { t } = useLingui();
  const settings = useStore(settingsStore);
  const themes: { value: Settings['theme']; label: string }[] = [
    { value: 'day', label: t({ message: 'Day', context: 'theme' }) },
    { value: 'night', label: t({ message: 'Night', context: 'theme' }) },
    { value: 'system', label: t({ message: 'System', context: 'theme' }) },
  ];

  return (
    <Card>
      <SettingLabel icon="language-outline" label={t`Language`} />
      <SegmentedControl
        segments={LANGUAGES}
        value={settings.locale}
        onChange={(locale) => void changePreferences({ locale })}
      />
      <SettingLabel icon="contrast-outline" label={t`Theme`} />
      <SegmentedControl
        segments={themes}
        value={settings.theme}
        onChange={(theme) => void changePreferences({ theme })}
      />
    </Card>
  );
}

function SettingLabel({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={20} color="accent" />
      <AppText role="heading" weight="semibold">
        {label}
      </AppText>
    </View>
  );
}
