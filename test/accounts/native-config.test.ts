import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ALLOWED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const config = JSON.parse(
  execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type=introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1' },
      encoding: 'utf8',
    },
  ),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;
// The dev launcher adds the local network text, and a build phase strips it from release builds.
const usageKeys = Object.keys(ios.infoPlist).filter(
  (key) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
);

/** The permissions in the installed libraries' manifests, which Gradle merges into the app's. */
function readLibraryPermissions() {
  const { packages } = JSON.parse(readFileSync('package-lock.json', 'utf8'));
  return Object.keys(packages)
    .map((directory) => path.join(directory, 'android/src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map((match) => match[1]);
}

test('Android has no location, contacts, microphone or advertising permission', () => {
  const entries = manifest['uses-permission'].map((entry) => entry.$);
  const permissions = new Set(readLibraryPermissions());
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissions.delete(entry['android:name']);
    else permissions.add(entry['android:name']);
  }
  expect([...permissions].sort()).toEqual(ALLOWED_ANDROID_PERMISSIONS);
});

test('iOS asks only for the camera and the photo library', () => {
  expect(usageKeys.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test.each([
  ['ar', /مِرقاة/],
  ['en', /Mirqat/],
])('each iOS usage text exists for locale=%s', (locale, expectedName) => {
  const texts = JSON.parse(readFileSync(config.locales[locale], 'utf8')).ios;
  for (const key of usageKeys) expect(texts[key]).toMatch(expectedName);
});

test("Android keeps supportsRtl, which the app's own direction needs", () => {
  expect(manifest.application[0].$['android:supportsRtl']).toBe('true');
});

test('the native base direction is left-to-right', () => {
  expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
});

test('Android backups are off', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS allows landscape, for full-screen video', () => {
  expect(ios.infoPlist.UISupportedInterfaceOrientations).toEqual(
    expect.arrayContaining([
      'UIInterfaceOrientationLandscapeLeft',
      'UIInterfaceOrientationLandscapeRight',
    ]),
  );
});
