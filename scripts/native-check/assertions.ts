import { readdirSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { SOUNDS } from '../../src/domain/sound';

export const SOUND_FILE_NAMES = Object.values(SOUNDS)
  .flatMap((sound) => sound.fileName ?? [])
  .sort();

export function assertEqual(subject: string, actual: unknown, expected: unknown): void {
  if (!isDeepStrictEqual(actual, expected)) {
    throw new Error(
      `${subject}\n  expected: ${JSON.stringify(expected)}\n  actual:   ${JSON.stringify(actual)}`,
    );
  }
}

export function assertSoundFiles(subject: string, directory: string): void {
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.wav'));
  assertEqual(subject, fileNames.sort(), SOUND_FILE_NAMES);
}
