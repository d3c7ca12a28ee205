import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ToastCard } from '@/components/ui/ToastCard';
import { toastStore } from '@/lib/toast';

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_CLEARANCE = 88;

/** Announces and times each toast, and shows it above the keyboard. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const { toast, openSheetCount } = useStore(toastStore);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast || openSheetCount > 0) return null;
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="none"
      style={{ position: 'absolute', start: 16, end: 16, bottom: insets.bottom + BOTTOM_CLEARANCE }}
    >
      <ToastCard />
    </KeyboardStickyView>
  );
}
