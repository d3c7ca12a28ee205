import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { useActiveUploadCount } from '@/hooks/uploads/useActiveUploadCount';

export function UploadQueueButton(): ReactNode {
  const { t } = useLingui();
  const activeUploadCount = useActiveUploadCount();
  return (
    <IconButton
      icon="cloud-upload-outline"
      label={t`Uploads`}
      badgeCount={activeUploadCount}
      onPress={() => router.navigate('/teacher/uploads')}
    />
  );
}
