import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { NameField } from '@/components/accounts/NameField';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { IconButton } from '@/components/ui/IconButton';
import { useProfileForm } from '@/hooks/accounts/useProfileForm';
import { formatPhone } from '@/lib/accounts/phone';
import type { User } from '@/lib/api/types';

export function ProfileCard({ user }: { user: User }): ReactNode {
  const { t } = useLingui();
  const [isEditing, setIsEditing] = useState(false);
  const stopEditing = (): void => setIsEditing(false);

  return (
    <>
      <Card className="flex-row items-center gap-3 p-4">
        <Avatar name={user.displayName} size={56} />
        <View className="flex-1">
          <AppText variant="heading">{user.displayName}</AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {formatPhone(user.phone)}
          </AppText>
        </View>
        <IconButton icon="create-outline" label={t`Edit name`} onPress={() => setIsEditing(true)} />
      </Card>
      <BottomSheet isVisible={isEditing} onClose={stopEditing} title={t`Edit name`}>
        <NameForm name={user.displayName ?? ''} onSaved={stopEditing} />
      </BottomSheet>
    </>
  );
}

function NameForm({ name, onSaved }: { name: string; onSaved(): void }): ReactNode {
  const { t } = useLingui();
  const form = useProfileForm(name, onSaved);
  return (
    <>
      <NameField form={form} onSubmit={form.save} />
      <ErrorNotice error={form.saveError} />
      <Button label={t`Save`} isLoading={form.isSaving} onPress={form.save} />
    </>
  );
}
