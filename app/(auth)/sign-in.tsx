import { useLingui } from '@lingui/react/macro';
import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useCallback, useState } from 'react';
import { CodeForm } from '@/components/accounts/CodeForm';
import { PhoneForm } from '@/components/accounts/PhoneForm';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useUser } from '@/hooks/app/useUser';
import { DEFAULT_COUNTRY_CODE } from '@/lib/accounts/countries';
import type { PhoneInput } from '@/lib/accounts/phone';
import { type CodeRequest, continueSignIn } from '@/lib/accounts/sign-in';
import { goBack } from '@/lib/navigation';

const EMPTY_PHONE_INPUT: PhoneInput = { countryCode: DEFAULT_COUNTRY_CODE, text: '' };

export default function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const user = useUser();
  const [phoneInput, setPhoneInput] = useState(EMPTY_PHONE_INPUT);
  const [codeRequest, setCodeRequest] = useState<CodeRequest | null>(null);
  const showPhoneForm = (): void => setCodeRequest(null);

  usePreventRemove(codeRequest !== null && !user, showPhoneForm);
  useFocusEffect(
    useCallback(() => {
      if (user) continueSignIn(user, next);
    }, [user, next]),
  );

  return (
    <Screen
      header={<ScreenHeader onNavigate={codeRequest ? showPhoneForm : goBack} />}
      offlineMessage={t`No connection. Connect to sign in.`}
    >
      <ScreenScrollView contentContainerStyle={{ gap: 18 }}>
        {codeRequest ? (
          <CodeForm
            key={codeRequest.resendAtMs}
            request={codeRequest}
            onResent={setCodeRequest}
            onChangePhone={showPhoneForm}
          />
        ) : (
          <PhoneForm
            value={phoneInput}
            onChange={setPhoneInput}
            onSent={setCodeRequest}
            isBeforeRedeem={next?.startsWith('/redeem') ?? false}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
