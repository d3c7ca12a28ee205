import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './OfflineBanner';
import { ScreenBackground } from './ScreenBackground';

interface ScreenProps {
  header?: ReactNode;
  children: ReactNode;
  /** The main actions. They stay at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** A tab's screen leaves the bottom inset to the tab bar. */
  isTab?: boolean;
  /** Replaces the offline banner's text on a screen that shows no saved copy. */
  offlineMessage?: string;
}

/** The frame of every screen: background, safe areas, header, offline banner and footer. */
export function Screen({
  header,
  children,
  footer,
  isTab = false,
  offlineMessage,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: bottomInset }}>
      <ScreenBackground />
      {header}
      <OfflineBanner message={offlineMessage} />
      <View className="flex-1">{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View className="gap-2 bg-backgroundEnd px-4 py-3">{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
