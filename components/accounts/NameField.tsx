import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { TextField } from '@/components/ui/TextField';
import type { ProfileForm } from '@/hooks/accounts/useProfileForm';

export function NameField({ form, onSubmit }: { form: ProfileForm; onSubmit?(): void }): ReactNode {
  const { t } = useLingui();
  return (
    <TextField
      label={t`Your name`}
      value={form.name}
      onChangeText={form.setName}
      onSubmitEditing={() => onSubmit?.()}
      error={form.nameError}
      autoFocus
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      returnKeyType="done"
    />
  );
}
