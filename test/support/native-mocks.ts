/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import 'react-native-gesture-handler/jestSetup';

// Hermes lacks these, and Node would hide code that depends on them.
delete Intl.PluralRules;
delete Intl.RelativeTimeFormat;
delete Intl.Locale;

jest.mock('expo-sqlite', () => require('./sqlite-mock'));
jest.mock('expo-video', () => require('./video-mock'));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `mirqat://${path}`,
  openSettings: jest.fn(),
  openURL: jest.fn(),
}));

// React Native's own mock never calls onDismiss, which iOS calls after a Modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { useEffect, useEffectEvent } = require('react');
  function Modal({ visible, onDismiss, children }) {
    const handleDismiss = useEffectEvent(() => {
      if (require('react-native').Platform.OS === 'ios') onDismiss?.();
    });
    useEffect(() => (visible ? () => handleDismiss() : undefined), [visible]);
    return visible ? children : null;
  }
  return { __esModule: true, default: Modal };
});
