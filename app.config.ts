import type { ExpoConfig } from 'expo/config';

const APP_ID = 'com.laundrytimer.app';
const ACCENT_COLOR = '#1D5FD6';
const LIGHT_BACKGROUND_COLOR = '#F3F5F9';
const DARK_BACKGROUND_COLOR = '#0C1018';

const config: ExpoConfig = {
  name: 'Laundry Timer',
  slug: 'washing-machine-timer',
  scheme: 'laundrytimer',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon-foreground.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: ACCENT_COLOR,
    },
    // The template and the libraries declare these for features that the app does not use.
    blockedPermissions: [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.c2dm.permission.RECEIVE',
      'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
    ],
  },
  plugins: [
    // Mods run in reverse order, so this one must precede the plugins that add the entitlement.
    './plugins/with-no-push-entitlement.ts',
    './plugins/with-exact-alarms.ts',
    './plugins/with-offline-release.ts',
    ['expo-router', { sitemap: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND_COLOR,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: ACCENT_COLOR,
        sounds: [
          './assets/sounds/beacon.wav',
          './assets/sounds/bubbles.wav',
          './assets/sounds/chime.wav',
          './assets/sounds/fanfare.wav',
          './assets/sounds/harp.wav',
          './assets/sounds/marimba.wav',
        ],
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-widgets',
      { bundleIdentifier: `${APP_ID}.LiveActivity`, groupIdentifier: `group.${APP_ID}` },
    ],
  ],
};

export default config;
