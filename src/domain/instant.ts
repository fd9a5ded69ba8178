export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the stored form of an instant: ISO 8601 in UTC, in whole seconds as iOS triggers are. */
export function toUtcString(instantMs: number): string {
  return new Date(Math.floor(instantMs / SECOND_MS) * SECOND_MS).toISOString();
}
