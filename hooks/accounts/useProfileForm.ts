import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useUser } from '@/hooks/app/useUser';
import { isValidDisplayName, MAX_NAME_LENGTH, MIN_NAME_LENGTH } from '@/lib/accounts/display-name';
import { updateProfile } from '@/lib/accounts/profile';
import { invalidateQueryGroups } from '@/lib/api/query-client';
import type { Schemas } from '@/lib/api/types';

export interface ProfileForm {
  name: string;
  setName(name: string): void;
  nameError: string | undefined;
  /** Saves the name together with `otherChanges`, unless the name is invalid. */
  save(otherChanges?: Schemas['ProfileChanges']): void;
  isSaving: boolean;
  saveError: unknown;
}

export function useProfileForm(initialName: string, onSaved?: () => void): ProfileForm {
  const { t } = useLingui();
  const isTeacher = useUser()?.role === 'teacher';
  const [name, setName] = useState(initialName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isValid = isValidDisplayName(name);
  const update = useMutation({
    mutationFn: updateProfile,
    onSuccess: () => {
      // A teacher's name appears on their courses and reels.
      if (isTeacher) void invalidateQueryGroups('courses', 'reels');
      onSaved?.();
    },
  });

  function save(otherChanges?: Schemas['ProfileChanges']): void {
    setWasSubmitted(true);
    if (isValid && !update.isPending) update.mutate({ ...otherChanges, displayName: name.trim() });
  }

  const nameError =
    wasSubmitted && !isValid
      ? t`Use ${MIN_NAME_LENGTH} to ${MAX_NAME_LENGTH} characters for your name.`
      : undefined;
  return { name, setName, nameError, save, isSaving: update.isPending, saveError: update.error };
}
