import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { DirectionView } from '@/components/ui/DirectionView';
import { Icon } from '@/components/ui/Icon';
import { Tag } from '@/components/ui/Tag';
import { TextField } from '@/components/ui/TextField';
import { useIsNarrow } from '@/hooks/app/useIsNarrow';
import { getCountry } from '@/lib/accounts/countries';
import { getExamplePhone, type PhoneInput, updatePhoneInput } from '@/lib/accounts/phone';
import { settingsStore } from '@/lib/settings';
import { CountrySheet } from './CountrySheet';

const MAX_TEXT_LENGTH = 32;

interface PhoneFieldProps {
  value: PhoneInput;
  onChange(value: PhoneInput): void;
  onSubmit(): void;
  error?: string;
}

export function PhoneField({ value, onChange, onSubmit, error }: PhoneFieldProps): ReactNode {
  const { t } = useLingui();
  const locale = useStore(settingsStore, (settings) => settings.locale);
  const isNarrow = useIsNarrow();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const { callingCode, names } = getCountry(value.countryCode);
  const countryName = names[locale];

  const countryButton = (
    <Pressable
      role="button"
      aria-label={t`Country: ${countryName} ${callingCode}`}
      onPress={() => setIsPickerVisible(true)}
      className="min-h-11 flex-row items-center gap-1.5 active:opacity-60"
    >
      {!isNarrow && <Tag label={value.countryCode} />}
      <AppText variant="label">{callingCode}</AppText>
      <Icon name="chevron-down" size={16} color="textMuted" />
      <View className="mx-1 h-6 w-px bg-border" />
    </Pressable>
  );

  return (
    <View className="gap-1.5">
      <AppText variant="caption" weight="semibold" color="textMuted">
        {t`Phone number`}
      </AppText>
      <DirectionView direction="ltr">
        <TextField
          label={t`Phone number`}
          isLabelHidden
          isLtr
          hasError={error !== undefined}
          value={value.text}
          onChangeText={(text) => onChange(updatePhoneInput(value.countryCode, text))}
          onSubmitEditing={onSubmit}
          placeholder={getExamplePhone(value.countryCode)}
          maxLength={MAX_TEXT_LENGTH}
          inputMode="tel"
          autoComplete="tel"
          leading={countryButton}
        />
      </DirectionView>
      {error ? (
        <AppText variant="caption" color="danger" role="alert" aria-live="polite">
          {error}
        </AppText>
      ) : null}
      <CountrySheet
        isVisible={isPickerVisible}
        onClose={() => setIsPickerVisible(false)}
        selectedCode={value.countryCode}
        onSelect={(countryCode) => {
          onChange({ ...value, countryCode });
          setIsPickerVisible(false);
        }}
      />
    </View>
  );
}
