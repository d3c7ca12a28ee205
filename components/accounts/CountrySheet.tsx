import { useLingui } from '@lingui/react/macro';
import type { CountryCode } from 'libphonenumber-js/mobile';
import { type ReactNode, useState } from 'react';
import { FlatList, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchField } from '@/components/ui/SearchField';
import { searchCountries } from '@/lib/accounts/countries';
import { isolateLtr } from '@/lib/format/bidi';
import { settingsStore } from '@/lib/settings';

interface CountryListProps {
  selectedCode: CountryCode;
  onSelect(code: CountryCode): void;
}

export function CountrySheet({
  isVisible,
  onClose,
  ...listProps
}: CountryListProps & { isVisible: boolean; onClose(): void }): ReactNode {
  const { t } = useLingui();
  return (
    <BottomSheet
      isVisible={isVisible}
      onClose={onClose}
      title={t`Choose your country`}
      hasOwnScrolling
    >
      <CountryList {...listProps} />
    </BottomSheet>
  );
}

function CountryList({ selectedCode, onSelect }: CountryListProps): ReactNode {
  const { t } = useLingui();
  const locale = useStore(settingsStore, (settings) => settings.locale);
  const [search, setSearch] = useState('');

  return (
    <>
      <SearchField placeholder={t`Country or calling code`} value={search} onChange={setSearch} />
      <FlatList
        data={searchCountries(search, locale)}
        keyExtractor={(country) => country.code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={
          <EmptyState
            icon="earth-outline"
            title={t`No country found`}
            message={t`Try another spelling, or the calling code.`}
          />
        }
        renderItem={({ item: country }) => (
          <ListRow
            title={country.names[locale]}
            titleColor={country.code === selectedCode ? 'accent' : 'text'}
            leading={
              <View aria-hidden className="min-w-10 rounded-xl bg-accentSurface px-1 py-1.5">
                <AppText variant="small" weight="bold" color="accent" isCentered>
                  {country.code}
                </AppText>
              </View>
            }
            trailing={
              <>
                {country.code === selectedCode && <Icon name="checkmark" color="accent" />}
                <AppText color="textMuted">{isolateLtr(country.callingCode)}</AppText>
              </>
            }
            onPress={() => onSelect(country.code)}
          />
        )}
      />
    </>
  );
}
