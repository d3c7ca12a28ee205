import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room for a field's error line and the screen's footer, between the caret and the keyboard. */
const KEYBOARD_CLEARANCE = 128;

/** A screen's scrolling body, with the usual padding. It keeps the focused field in view. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ScrollViewProps): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[
        { flexGrow: 1, gap: 12, paddingHorizontal: 16, paddingBottom: 16 },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}
