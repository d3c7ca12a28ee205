import { I18nProvider } from '@lingui/react';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo, AppState, Dimensions, Keyboard, Modal, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { ToastHost } from '@/components/root/ToastHost';
import { AppText } from '@/components/ui/AppText';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { TextField } from '@/components/ui/TextField';
import { trackConnectivity } from '@/lib/connectivity';
import { getDeviceServices } from '@/lib/device/services';
import { i18n } from '@/lib/i18n';
import { settingsStore } from '@/lib/settings';
import { textStyles } from '@/lib/theme/tokens';
import { showToast } from '@/lib/toast';
import { renderApp } from '../support/render-app';

function SheetScreen({ isSheetVisible }) {
  return (
    <I18nProvider i18n={i18n}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <BottomSheet isVisible={isSheetVisible} onClose={jest.fn()}>
          {null}
        </BottomSheet>
        <ToastHost />
      </SafeAreaInsetsContext>
    </I18nProvider>
  );
}

test('a toast shows inside an open sheet, which would cover it', () => {
  render(<SheetScreen isSheetVisible />);
  act(() => showToast('Saved'));
  expect(within(screen.UNSAFE_getByType(Modal)).getAllByText('Saved')).toEqual(
    screen.getAllByText('Saved'),
  );
});

test('a toast stays on screen when its sheet closes', () => {
  render(<SheetScreen isSheetVisible />);
  act(() => showToast('Saved'));
  screen.rerender(<SheetScreen isSheetVisible={false} />);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('opening a sheet dismisses the keyboard', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
  render(<SheetScreen isSheetVisible />);
  expect(dismissSpy).toHaveBeenCalledTimes(1);
});

test('the font size and the line height stop growing at the same font scale', () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } });
  render(<AppText maxFontSizeMultiplier={1.5}>Text</AppText>);
  expect(screen.getByText('Text')).toHaveStyle({
    fontSize: textStyles.body.fontSize * 1.5,
    lineHeight: textStyles.body.lineHeight * 1.5,
  });
});

test("a field's error is announced on iOS only, because Android reads its live region", () => {
  const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  render(<TextField label="Title" error="Enter a title." />);
  expect(announceMock.mock.calls).toEqual(Platform.OS === 'ios' ? [['Enter a title.']] : []);
});

test("the chosen theme is applied to the system's own views", async () => {
  await renderApp();
  await act(async () => settingsStore.setState({ theme: 'night' }));
  expect(getDeviceServices().setNativeTheme).toHaveBeenLastCalledWith('night');
});

test('the network state is read again on return to the foreground', () => {
  const addListenerMock = jest.mocked(AppState.addEventListener).mockClear();
  trackConnectivity();
  const [[, handleChange]] = addListenerMock.mock.calls;
  handleChange('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

test('a double tap opens a screen once', async () => {
  await renderApp();
  const signInButton = await screen.findByRole('button', { name: 'Sign in' });
  fireEvent.press(signInButton);
  fireEvent.press(signInButton);
  await screen.findByText('Sign in to Mirqat');
  act(() => router.back());
  await waitFor(() => expect(router.canGoBack()).toBe(false));
});
