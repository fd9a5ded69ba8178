import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** `USE_EXACT_ALARM` exists from API level 33. `android.permissions` cannot set `maxSdkVersion`. */
const EXACT_ALARM_PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without these permissions, expo-notifications sets inexact alarms, which can be an hour late. */
const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = EXACT_ALARM_PERMISSIONS.map((attributes) => attributes['android:name']);
    // A prebuild over an existing android directory finds the entries of the previous one.
    const otherPermissions = (manifest['uses-permission'] ?? []).filter(
      (permission) => !names.includes(permission.$['android:name']),
    );
    manifest['uses-permission'] = [
      ...otherPermissions,
      ...EXACT_ALARM_PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });

export default withExactAlarms;
