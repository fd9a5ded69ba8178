import dayjs, { type Dayjs, extend } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { HOUR_MS } from './instant';

extend(utc);

export interface TimeSettings {
  /** An IANA zone id. */
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekday: number;
}

/** The current instant, with the phone's settings for showing it. */
export interface LocalTime extends TimeSettings {
  nowMs: number;
}

const WALL_CLOCK_FIELDS: Intl.DateTimeFormatOptions = {
  hourCycle: 'h23',
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  second: 'numeric',
};

interface ZoneFormatter {
  formatter: Intl.DateTimeFormat;
  isKnownZone: boolean;
}

const formattersByZone = new Map<string, ZoneFormatter>();

function getZoneFormatter(timeZone: string): ZoneFormatter {
  const zoneFormatter = formattersByZone.get(timeZone) ?? createZoneFormatter(timeZone);
  formattersByZone.set(timeZone, zoneFormatter);
  return zoneFormatter;
}

function createZoneFormatter(timeZone: string): ZoneFormatter {
  try {
    const formatter = new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK_FIELDS, timeZone });
    return { formatter, isKnownZone: true };
  } catch (error) {
    if (!(error instanceof RangeError)) {
      throw error;
    }
    // Hermes can reject the id of the phone's own zone, which is the formatter's default.
    return { formatter: new Intl.DateTimeFormat('en-US', WALL_CLOCK_FIELDS), isKnownZone: false };
  }
}

/** A stored zone can be unknown to the phone, for example after a restore on an older OS. */
export function isKnownTimeZone(timeZone: string): boolean {
  return getZoneFormatter(timeZone).isKnownZone;
}

/**
 * Returns a UTC `Dayjs` whose fields are the wall clock of `timeZone` at `instantMs`.
 * It parses `format()` because Hermes caches the offset behind the local `Date` getters, and on
 * iOS mislabels the output of `formatToParts`, which the dayjs timezone plugin relies on.
 */
export function getWallClock(instantMs: number, timeZone: string): Dayjs {
  const text = getZoneFormatter(timeZone).formatter.format(instantMs);
  const fields = text.match(/\d+/g)?.map(Number) ?? [];
  if (fields.length !== 6) {
    throw new Error(`Expected 6 numeric fields for timeZone=${timeZone}, got "${text}"`);
  }
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0, second = 0] = fields;
  // Some ICU versions write midnight as hour 24.
  return dayjs.utc(Date.UTC(year, month - 1, day, hour % 24, minute, second));
}

/** Returns the number of calendar days from today to the day of `instantMs`: 1 is tomorrow. */
export function getDayOffset(instantMs: number, { nowMs, timeZone }: LocalTime): number {
  const day = getWallClock(instantMs, timeZone).startOf('day');
  return day.diff(getWallClock(nowMs, timeZone).startOf('day'), 'day');
}

/** Returns the first instant of the wall-clock `day`, also if daylight saving skips midnight. */
export function getDayStartMs(day: Dayjs, timeZone: string): number {
  const midnightMs = day.startOf('day').valueOf();
  const candidatesMs = [midnightMs - 24 * HOUR_MS, midnightMs + 24 * HOUR_MS].map((probeMs) => {
    const offsetMs = getWallClock(probeMs, timeZone).valueOf() - probeMs;
    return midnightMs - offsetMs;
  });
  return Math.min(
    ...candidatesMs.filter(
      (instantMs) => getWallClock(instantMs, timeZone).valueOf() >= midnightMs,
    ),
  );
}
