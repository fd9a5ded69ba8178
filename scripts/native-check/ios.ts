import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import appConfig from '../../app.config';
import { SOUND_FILE_NAMES, assertEqual, assertSoundFiles } from './assertions';

const EXTENSION_NAME = 'ExpoWidgetsTarget';
const APP_GROUP_ENTITLEMENT = {
  'com.apple.security.application-groups': [`group.${appConfig.ios?.bundleIdentifier}`],
};

function readPlist(path: string): Record<string, unknown> {
  // The parser returns an object without a prototype, which equals no object literal.
  return { ...plist.parse(readFileSync(path, 'utf8')) };
}

function readEntitlements(targetDirectory: string): Record<string, unknown> {
  return readPlist(join(targetDirectory, `${basename(targetDirectory)}.entitlements`));
}

function checkAppTarget(targetDirectory: string): void {
  assertEqual('iOS app entitlements', readEntitlements(targetDirectory), {
    'com.apple.developer.usernotifications.time-sensitive': true,
    ...APP_GROUP_ENTITLEMENT,
  });

  const infoPlist = readPlist(join(targetDirectory, 'Info.plist'));
  // A build phase of expo-dev-client removes the local network key from release builds.
  assertEqual(
    'iOS usage descriptions',
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocalNetworkUsageDescription'],
  );
  assertEqual('iOS UIBackgroundModes', infoPlist.UIBackgroundModes ?? [], []);
  assertEqual('iOS NSSupportsLiveActivities', infoPlist.NSSupportsLiveActivities, true);
  assertEqual('iOS activity push tokens', infoPlist.ExpoWidgets_EnablePushNotifications, false);
  assertSoundFiles('iOS sound files', targetDirectory);
}

function checkExtensionTarget(targetDirectory: string): void {
  const entitlements = readEntitlements(targetDirectory);
  assertEqual('iOS extension entitlements', entitlements, APP_GROUP_ENTITLEMENT);

  const source = readFileSync(join(targetDirectory, 'index.swift'), 'utf8');
  assertEqual('iOS extension has the Live Activity', source.includes('WidgetLiveActivity()'), true);
}

function checkBuildPhases(projectDirectory: string): void {
  const project = readFileSync(IOSConfig.Paths.getPBXProjectPath(projectDirectory), 'utf8');
  const expectedEntries = [
    `${EXTENSION_NAME}.appex in Embed Foundation Extensions`,
    ...SOUND_FILE_NAMES.map((fileName) => `${fileName} in Resources`),
  ];
  const missingEntries = expectedEntries.filter((entry) => !project.includes(entry));
  assertEqual('Entries missing from the Xcode build phases', missingEntries, []);
}

export function checkIosProject(projectDirectory: string): void {
  checkAppTarget(IOSConfig.Paths.getSourceRoot(projectDirectory));
  checkExtensionTarget(join(projectDirectory, 'ios', EXTENSION_NAME));
  checkBuildPhases(projectDirectory);
}
