import type { TimeSettings } from '../domain/time-zone';

export interface Clock {
  getNowMs(): number;
  /** Reads the phone's settings on every call: Android sends no event when the zone changes. */
  getTimeSettings(): TimeSettings;
}
