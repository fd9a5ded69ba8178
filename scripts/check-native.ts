import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkAndroidProject } from './native-check/android';
import { checkBundle } from './native-check/bundle';
import { PROJECT_ROOT, runExpoBinary } from './native-check/expo-cli';
import { checkIosProject } from './native-check/ios';

const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];

/** Prebuild writes beside package.json and edits it, so it runs on a copy of the project. */
function prebuildProject(projectDirectory: string): void {
  for (const name of PREBUILD_INPUTS) {
    cpSync(join(PROJECT_ROOT, name), join(projectDirectory, name), { recursive: true });
  }
  const modulesDirectory = join(PROJECT_ROOT, 'node_modules');
  symlinkSync(modulesDirectory, join(projectDirectory, 'node_modules'), 'junction');
  runExpoBinary('cli', ['prebuild', '--no-install'], projectDirectory);
}

/** `--source-maps` also keeps the debug data out of the bytecode, as a release build does. */
function exportBundles(outputDirectory: string): void {
  runExpoBinary('cli', ['export', '--source-maps', '--output-dir', outputDirectory], PROJECT_ROOT);
}

async function checkNative(): Promise<void> {
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'check-native-'));
  const projectDirectory = join(temporaryDirectory, 'project');
  const exportDirectory = join(temporaryDirectory, 'export');
  try {
    prebuildProject(projectDirectory);
    await checkAndroidProject(projectDirectory);
    checkIosProject(projectDirectory);
    console.log('The Android and iOS projects are as expected.');

    exportBundles(exportDirectory);
    checkBundle(exportDirectory, 'android');
    checkBundle(exportDirectory, 'ios');
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

checkNative().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
