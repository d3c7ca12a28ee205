import { useLingui } from '@lingui/react/macro';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, Modal, Platform, Pressable, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { registerOpenSheet } from '@/lib/toast';
import { AppText } from './AppText';
import { ThemeScope } from './ThemeScope';
import { ToastCard } from './ToastCard';

export interface BottomSheetProps {
  isVisible: boolean;
  /** Asks to close: the backdrop was tapped, or Android's back button was pressed. */
  onClose(): void;
  /** Runs once the sheet is gone. iOS cannot present another sheet or a picker before then. */
  onClosed?(): void;
  title?: string;
  /** For content that scrolls itself, such as a FlatList. The sheet then takes its full height. */
  hasOwnScrolling?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isVisible,
  onClose,
  onClosed,
  title,
  hasOwnScrolling = false,
  children,
}: BottomSheetProps): ReactNode {
  const { t } = useLingui();
  const insets = useSafeAreaInsets();
  useAndroidDismiss(isVisible, onClosed);
  useEffect(() => {
    if (!isVisible) return undefined;
    // A field behind the sheet would keep its focus, and bring the keyboard back on closing.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    return registerOpenSheet();
  }, [isVisible]);

  return (
    <Modal
      visible={isVisible}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <ThemeScope>
        <Pressable
          role="button"
          aria-label={t`Close`}
          onPress={onClose}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView
          behavior="padding"
          // The keyboard covers the bottom inset, which the sheet's padding includes.
          keyboardVerticalOffset={-insets.bottom}
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 48 }}
        >
          <View
            onAccessibilityEscape={onClose}
            className={`shrink gap-3 rounded-t-sheet bg-surfaceRaised pt-2.5 ${hasOwnScrolling ? 'grow' : ''}`}
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            <View className="h-1 w-10 self-center rounded-full bg-track" />
            {title ? (
              <AppText role="heading" variant="heading" numberOfLines={2} className="px-5">
                {title}
              </AppText>
            ) : null}
            {hasOwnScrolling ? (
              <View className="flex-1 gap-3 px-5">{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerClassName="gap-3 px-5"
              >
                {children}
              </ScrollView>
            )}
          </View>
        </KeyboardAvoidingView>
        {isVisible && (
          <View className="pointer-events-none absolute inset-x-4" style={{ top: insets.top + 8 }}>
            <ToastCard />
          </View>
        )}
      </ThemeScope>
    </Modal>
  );
}

/** Android's Modal never calls onDismiss, and is gone as soon as `visible` is false. */
function useAndroidDismiss(isVisible: boolean, onDismiss?: () => void): void {
  const wasVisible = useRef(false);
  const handleDismiss = useEffectEvent(() => onDismiss?.());
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) handleDismiss();
    wasVisible.current = isVisible;
  }, [isVisible]);
}
