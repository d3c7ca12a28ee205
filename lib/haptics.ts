import * as Haptics from 'expo-haptics';

// Feedback is optional, so a phone that cannot vibrate is not an error.
const ignoreError = (): void => {};

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playResultHaptic(isSuccess: boolean): void {
  const { Success, Error } = Haptics.NotificationFeedbackType;
  Haptics.notificationAsync(isSuccess ? Success : Error).catch(ignoreError);
}
