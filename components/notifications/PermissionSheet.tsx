import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useRequestPermission } from '@/hooks/notifications/usePermission';
import { permissionSheetStore } from '@/lib/notifications/permission';

function closeSheet(): void {
  permissionSheetStore.setState({ isVisible: false });
}

/** Explains the permission before the system asks for it, which iOS does only once. */
export function PermissionSheet(): ReactNode {
  const { t } = useLingui();
  const isVisible = useStore(permissionSheetStore, (state) => state.isVisible);
  const requestPermission = useRequestPermission();

  return (
    <ConfirmSheet
      isVisible={isVisible}
      icon="notifications-outline"
      title={t`Never miss a lecture`}
      message={t`We'll tell you when your teacher publishes a lecture or answers your question.`}
      confirmLabel={t`Turn on notifications`}
      cancelLabel={t`Not now`}
      onConfirm={() => {
        closeSheet();
        requestPermission();
      }}
      onClose={closeSheet}
    />
  );
}
