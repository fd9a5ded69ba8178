import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { SOUND_FILE_NAMES, assertEqual } from './assertions';

const BUNDLE_SIZE_LIMIT_BYTES = 4_800_000;
/** Source map paths start at the project root. */
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test)\/|^\/src\/.*\.test\.tsx?$/;

type Platform = 'android' | 'ios';

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string; assets: { ext: string }[] }>;
}

function readJson<Value>(path: string): Value {
  return JSON.parse(readFileSync(path, 'utf8'));
}

export function checkBundle(exportDirectory: string, platform: Platform): void {
  const { fileMetadata } = readJson<ExportMetadata>(join(exportDirectory, 'metadata.json'));
  const { bundle, assets } = fileMetadata[platform];
  const bundlePath = join(exportDirectory, bundle);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const sizeBytes = statSync(bundlePath).size;
  console.log(`${platform} Hermes bundle: ${(sizeBytes / 1_000_000).toFixed(2)} MB`);

  // If the path format changed, the pattern would match nothing and pass.
  assertEqual(`${platform} source map lists /index.ts`, sources.includes('/index.ts'), true);
  assertEqual(
    `Development and test modules in the ${platform} bundle`,
    sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assertEqual(
    `Number of sound assets in the ${platform} bundle`,
    assets.filter((asset) => asset.ext === 'wav').length,
    SOUND_FILE_NAMES.length,
  );
  if (sizeBytes >= BUNDLE_SIZE_LIMIT_BYTES) {
    throw new Error(
      `The ${platform} bundle has ${sizeBytes} bytes, expected under ${BUNDLE_SIZE_LIMIT_BYTES}`,
    );
  }
}
