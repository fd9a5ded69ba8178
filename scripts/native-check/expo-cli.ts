import { execFileSync } from 'node:child_process';
import { devNull } from 'node:os';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

/** Runs a binary of the expo package offline and returns its stdout. A failure includes stderr. */
export function runExpoBinary(
  name: 'cli' | 'autolinking',
  args: string[],
  workingDirectory: string,
): string {
  return execFileSync(process.execPath, [require.resolve(`expo/bin/${name}`), ...args], {
    cwd: workingDirectory,
    // Without LOG_EVENTS, the CLI writes its log to .expo in the working directory.
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      LOG_EVENTS: devNull,
    },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
