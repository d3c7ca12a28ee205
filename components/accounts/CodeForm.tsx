import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import * as Clipboard from 'expo-clipboard';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { formatPhone } from '@/lib/accounts/phone';
import { type CodeRequest, requestCode, signInWithCode } from '@/lib/accounts/sign-in';
import {
  CODE_LENGTH,
  describeSendError,
  describeVerifyError,
  isNewCodeRequired,
  updateCode,
} from '@/lib/accounts/sign-in-code';
import { getErrorCode } from '@/lib/api/errors';
import { playResultHaptic } from '@/lib/haptics';
import { showToast } from '@/lib/toast';
import { AuthHeading } from './AuthHeading';
import { CodeField } from './CodeField';
import { ResendCode } from './ResendCode';

interface CodeFormProps {
  request: CodeRequest;
  onResent(request: CodeRequest): void;
  onChangePhone(): void;
}

export function CodeForm({ request, onResent, onChangePhone }: CodeFormProps): ReactNode {
  const { t, i18n } = useLingui();
  const [code, setCode] = useState('');
  const resend = useMutation({ mutationFn: () => requestCode(request.phone), onSuccess: onResent });
  const verify = useMutation({
    mutationFn: (typedCode: string) => signInWithCode(request.phone, typedCode),
    onSettled: (_, error) => playResultHaptic(!error),
  });
  const isVerifying = verify.isPending || verify.isSuccess;
  const isBlocked = isNewCodeRequired(verify.error);

  function handleChange(newCode: string): void {
    if (isVerifying || newCode === code) return;
    setCode(newCode);
    if (newCode.length === CODE_LENGTH) verify.mutate(newCode);
    else verify.reset();
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = updateCode('', await Clipboard.getStringAsync());
    if (pastedCode.length === CODE_LENGTH) handleChange(pastedCode);
    else showToast(t`Copy the code in WhatsApp first.`, 'danger');
  }

  return (
    <>
      <AuthHeading title={t`Enter the verification code`} message={t`We sent it over WhatsApp to`}>
        <View className="-my-2 flex-row flex-wrap items-center justify-center gap-x-1">
          <AppText weight="semibold">{formatPhone(request.phone)}</AppText>
          <Button label={t`Change`} variant="link" onPress={onChangePhone} />
        </View>
      </AuthHeading>
      <CodeField
        code={code}
        onChange={handleChange}
        hasError={isBlocked || getErrorCode(verify.error) === 'sign_in_code_incorrect'}
        isDisabled={isBlocked}
      />
      {verify.isError && <Notice message={describeVerifyError(i18n, verify.error)} />}
      {resend.isError && <Notice message={describeSendError(i18n, resend.error)} />}
      {!request.isNewCode && !verify.isError && (
        <Notice
          tone="accent"
          message={t`We sent a code to this number moments ago. Enter it, or wait to ask for a new one.`}
        />
      )}
      {!isBlocked && code === '' && (
        <Button
          label={t`Paste the code`}
          variant="secondary"
          icon="clipboard-outline"
          onPress={pasteCode}
        />
      )}
      {!isBlocked && code !== '' && (
        <Button
          label={t`Verify`}
          isDisabled={code.length < CODE_LENGTH}
          isLoading={isVerifying}
          onPress={() => verify.mutate(code)}
        />
      )}
      <ResendCode
        resendAtMs={request.resendAtMs}
        isMainAction={isBlocked}
        isSending={resend.isPending}
        onResend={resend.mutate}
      />
    </>
  );
}
