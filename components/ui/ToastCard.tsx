import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { toastStore } from '@/lib/toast';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The current toast, if there is one. The caller positions it. */
export function ToastCard(): ReactNode {
  const toast = useStore(toastStore, (state) => state.toast);
  if (!toast) return null;
  return (
    <View
      className="flex-row items-center gap-3 rounded-control border border-border bg-surfaceRaised px-4 py-3"
      style={{ boxShadow: '0 6px 24px rgba(0,0,0,0.25)' }}
    >
      <Icon
        name={toast.tone === 'danger' ? 'alert-circle' : 'checkmark-circle'}
        color={toast.tone}
      />
      <AppText className="flex-1">{toast.message}</AppText>
    </View>
  );
}
