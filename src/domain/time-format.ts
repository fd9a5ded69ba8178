import { type LocalTime, type TimeSettings, getDayOffset, getWallClock } from './time-zone';

/** "14:35" or "2:35 PM". */
export function formatClockTime(instantMs: number, settings: TimeSettings): string {
  const pattern = settings.uses24HourClock ? 'HH:mm' : 'h:mm A';
  return getWallClock(instantMs, settings.timeZone).format(pattern);
}

/** "14:35" today, else "00:15 tomorrow", "23:50 yesterday" or "14:35, 7 Jan". */
export function formatTimeAndDay(instantMs: number, time: LocalTime): string {
  const clockTime = formatClockTime(instantMs, time);
  switch (getDayOffset(instantMs, time)) {
    case 0:
      return clockTime;
    case 1:
      return `${clockTime} tomorrow`;
    case -1:
      return `${clockTime} yesterday`;
    default:
      return `${clockTime}, ${formatDate(instantMs, time, 'D MMM')}`;
  }
}

/** "Today", "Yesterday" or "Thursday 7 January". */
export function formatDay(instantMs: number, time: LocalTime): string {
  switch (getDayOffset(instantMs, time)) {
    case 0:
      return 'Today';
    case -1:
      return 'Yesterday';
    default:
      return formatDate(instantMs, time, 'dddd D MMMM');
  }
}

/** "New York" for America/New_York. */
export function formatZoneName(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Appends the year unless it is the current one. */
function formatDate(instantMs: number, { nowMs, timeZone }: LocalTime, pattern: string): string {
  const wallClock = getWallClock(instantMs, timeZone);
  const isCurrentYear = wallClock.year() === getWallClock(nowMs, timeZone).year();
  return wallClock.format(isCurrentYear ? pattern : `${pattern} YYYY`);
}
