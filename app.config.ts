import type { ExpoConfig } from 'expo/config';
import englishTexts from './locales/native/en.json';
import { version } from './package.json';

const BUNDLE_IDENTIFIER = 'app.mirqat';

const config: ExpoConfig = {
  name: 'Mirqat',
  slug: 'mirqat',
  scheme: 'mirqat',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ar: './locales/native/ar.json', en: './locales/native/en.json' },
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      // Full-screen video can rotate only to these. The root Stack keeps every screen upright.
      UISupportedInterfaceOrientations: [
        'UIInterfaceOrientationPortrait',
        'UIInterfaceOrientationLandscapeLeft',
        'UIInterfaceOrientationLandscapeRight',
      ],
    },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#7C3AED',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_MEDIA_AUDIO',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.READ_MEDIA_VIDEO',
      // Advertising permissions, which a Maven dependency can add at build time.
      'com.google.android.gms.permission.AD_ID',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-background-task',
    'expo-sqlite',
    'expo-video',
    ['expo-secure-store', { faceIDPermission: false }],
    // The layout direction comes from app state, so the native base stays left-to-right.
    ['expo-localization', { supportsRTL: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#7C3AED' }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#F8F6FF',
        dark: { backgroundColor: '#0F172A' },
      },
    ],
  ],
  extra: { apiBaseUrl: process.env.API_BASE_URL, apiPort: process.env.API_PORT },
};

export default config;
