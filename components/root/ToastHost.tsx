import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { toastStore } from '@/lib/toast';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_CLEARANCE = 88;

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const toast = useStore(toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      className="pointer-events-none absolute inset-x-4 flex-row items-center gap-3 rounded-control border border-border bg-surfaceRaised px-4 py-3"
      style={{ bottom: insets.bottom + BOTTOM_CLEARANCE, boxShadow: '0 6px 24px rgba(0,0,0,0.25)' }}
    >
      <Icon
        name={toast.tone === 'danger' ? 'alert-circle' : 'checkmark-circle'}
        color={toast.tone}
      />
      <AppText className="flex-1">{toast.message}</AppText>
    </View>
  );
}
