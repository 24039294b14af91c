import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

import { version } from './package.json';

const ID = 'app.constructionestimates';
const SLATE = '#1e293b';
const LANGUAGES = readdirSync(join(__dirname, 'src/i18n/locales')).map((file) =>
  basename(file, '.json'),
);

// A development build loads its code from the computer, so it alone keeps the network.
const isDevelopment = process.env.APP_VARIANT === 'development';

/** Everything that Expo's template and the installed modules ask for. The app needs none of it. */
const unwantedPermissions = [
  'ACCESS_LOCAL_NETWORK',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

const config: ExpoConfig = {
  name: 'Estimates',
  slug: 'construction-estimates',
  version,
  platforms: ['android', 'ios', 'web'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  android: {
    package: isDevelopment ? `${ID}.dev` : ID,
    allowBackup: false,
    blockedPermissions: isDevelopment ? [] : unwantedPermissions,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: SLATE,
    },
  },
  ios: {
    bundleIdentifier: isDevelopment ? `${ID}.dev` : ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // Lets the system's own sheets and pickers follow the phone's language.
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  plugins: [
    // Every language of the app reads from left to right, whatever the phone's own.
    ['expo-localization', { supportsRTL: false, supportedLocales: LANGUAGES }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: SLATE },
    ],
  ],
};

// A backup passes through Android's Java heap whole, and twice over when it is read.
export default withAndroidManifest(config, (project) => {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(project.modResults);
  application.$['android:largeHeap'] = 'true';
  return project;
});
