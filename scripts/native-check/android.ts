import { AndroidConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { assertEqual, assertSoundFiles } from './assertions';
import { PROJECT_ROOT, runExpoBinary } from './expo-cli';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const INTERNET = 'android.permission.INTERNET';
const RELEASE_PERMISSIONS = [
  'android.permission.MODIFY_AUDIO_SETTINGS',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.SCHEDULE_EXACT_ALARM maxSdkVersion=32',
  'android.permission.USE_EXACT_ALARM',
  'android.permission.VIBRATE',
];

type BuildType = 'debug' | 'release';

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: { android?: { sourceDir: string } | null } }>;
}

function runAutolinking<Result>(command: string): Result {
  const args = [command, '--platform', 'android', '--json'];
  return JSON.parse(runExpoBinary('autolinking', args, PROJECT_ROOT));
}

/** Returns the Gradle project directory of every library that autolinking adds to the app. */
function getLibraryDirectories(): string[] {
  const { modules } = runAutolinking<ExpoModules>('resolve');
  const { dependencies } = runAutolinking<ReactNativeConfig>('react-native-config');
  return [
    join(PROJECT_ROOT, 'node_modules/react-native/ReactAndroid'),
    ...modules.flatMap(({ projects }) => projects.map((project) => project.sourceDir)),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.sourceDir ?? []),
  ];
}

/**
 * Follows Gradle's manifest merger: a later directory overrides an earlier one, and a build type
 * overrides `main`.
 */
async function getMergedPermissions(
  gradleDirectories: string[],
  buildType: BuildType,
): Promise<string[]> {
  const manifestPaths = gradleDirectories
    .flatMap((directory) => [join(directory, 'src/main'), join(directory, 'src', buildType)])
    .map((sourceSetDirectory) => join(sourceSetDirectory, 'AndroidManifest.xml'))
    .filter(existsSync);

  const permissionsByName = new Map<string, string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await readAndroidManifestAsync(manifestPath);
    const elements = [manifest['uses-permission'], manifest['uses-permission-sdk-23']];
    for (const element of elements.flatMap((group) => group ?? [])) {
      const attributes: Partial<Record<string, string>> = element.$;
      const name = element.$['android:name'];
      const maxSdkVersion = attributes['android:maxSdkVersion'];
      if (attributes['tools:node'] === 'remove') {
        permissionsByName.delete(name);
      } else {
        permissionsByName.set(
          name,
          maxSdkVersion ? `${name} maxSdkVersion=${maxSdkVersion}` : name,
        );
      }
    }
  }
  return [...permissionsByName.values()].sort();
}

export async function checkAndroidProject(projectDirectory: string): Promise<void> {
  const appDirectory = join(projectDirectory, 'android/app');
  const gradleDirectories = [...getLibraryDirectories(), appDirectory];

  const releasePermissions = await getMergedPermissions(gradleDirectories, 'release');
  assertEqual('Android release permissions', releasePermissions, RELEASE_PERMISSIONS);

  const debugPermissions = await getMergedPermissions(gradleDirectories, 'debug');
  assertEqual('Android debug build has INTERNET', debugPermissions.includes(INTERNET), true);

  const manifest = await readAndroidManifestAsync(
    join(appDirectory, 'src/main/AndroidManifest.xml'),
  );
  const application = getMainApplicationOrThrow(manifest);
  assertEqual('Android allowBackup', application.$['android:allowBackup'], 'false');

  assertSoundFiles('Android sound resources', join(appDirectory, 'src/main/res/raw'));
}
