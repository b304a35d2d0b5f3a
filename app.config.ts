import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

// A development build loads its code from a computer, so it keeps the network. It installs beside the
// release under another name, and never opens the loft's real records or its links.
const isDevelopment = process.env.APP_VARIANT === 'development';
const id = isDevelopment ? 'app.sailloft.dev' : 'app.sailloft';

const PAGE = { light: '#F7F4EC', dark: '#0A1622' };
const INK = '#0B1F33';

/** Expo's template and modules ask for these, and nothing in the app uses them. */
const UNUSED_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'VIBRATE'];
const DEVELOPMENT_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];

/** The development client declares these to find its server. */
const withoutLocalNetwork: ConfigPlugin = (config) =>
  withInfoPlist(config, (plist) => {
    delete plist.modResults.NSBonjourServices;
    delete plist.modResults.NSLocalNetworkUsageDescription;
    return plist;
  });

/** Otherwise Android restarts the activity when the text or display size changes, and an open form is lost. */
const withLiveTextSize: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifest) => {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(manifest.modResults);
    const handled = activity['android:configChanges']?.split('|') ?? [];
    activity['android:configChanges'] = [...new Set([...handled, 'fontScale', 'density'])].join('|');
    return manifest;
  });

const config: ExpoConfig = {
  name: isDevelopment ? 'Sail Loft Dev' : 'Sail Loft',
  slug: 'sail-loft',
  scheme: isDevelopment ? 'sailloft-dev' : 'sailloft',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: id,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: id,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: INK },
    blockedPermissions: [...UNUSED_PERMISSIONS, ...(isDevelopment ? [] : DEVELOPMENT_PERMISSIONS)].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  // Otherwise whatever two lazy chunks share, such as marked, is loaded at start-up.
  experiments: { chunking: { mode: 'granular' } },
  plugins: [
    ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: PAGE.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: PAGE.dark },
      },
    ],
    // The app is in English, and its swipes and drawings would not follow a mirrored layout.
    ['expo-localization', { supportsRTL: false }],
    'expo-sqlite',
    '@react-native-community/datetimepicker',
  ],
};

export default withLiveTextSize(isDevelopment ? config : withoutLocalNetwork(config));
