/** React Native forwards the console to logcat and to the iOS unified log, in release too. */
export function logError(error: unknown): void {
  console.error(error);
}
