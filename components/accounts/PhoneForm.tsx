import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { parsePhoneInput, type PhoneInput } from '@/lib/accounts/phone';
import { type CodeRequest, requestCode } from '@/lib/accounts/sign-in';
import { describeSendError } from '@/lib/accounts/sign-in-code';
import { AuthHeading } from './AuthHeading';
import { PhoneField } from './PhoneField';

interface PhoneFormProps {
  value: PhoneInput;
  onChange(value: PhoneInput): void;
  onSent(request: CodeRequest): void;
  /** True when locked content led here, and Redeem Code follows. */
  isBeforeRedeem: boolean;
}

export function PhoneForm({ value, onChange, onSent, isBeforeRedeem }: PhoneFormProps): ReactNode {
  const { t, i18n } = useLingui();
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const send = useMutation({ mutationFn: requestCode, onSuccess: onSent });
  const phone = parsePhoneInput(value);

  function sendCode(): void {
    setWasSubmitted(true);
    if (phone && !send.isPending) send.mutate(phone);
  }

  return (
    <>
      <AuthHeading
        title={t`Sign in to Mirqat`}
        message={t`We'll send a code to your WhatsApp number. No password needed.`}
      />
      {isBeforeRedeem && (
        <Notice
          tone="accent"
          icon="ticket-outline"
          message={t`Sign in first, then enter the subscription code from your teacher.`}
        />
      )}
      <PhoneField
        value={value}
        onChange={onChange}
        onSubmit={sendCode}
        error={wasSubmitted && !phone ? t`Enter a valid mobile number.` : undefined}
      />
      {send.isError && <Notice message={describeSendError(i18n, send.error)} />}
      <Button
        label={t`Send the code`}
        icon="logo-whatsapp"
        isLoading={send.isPending}
        onPress={sendCode}
      />
      <Button
        label={t`How we use your data`}
        variant="link"
        onPress={() => router.navigate('/privacy')}
      />
    </>
  );
}
