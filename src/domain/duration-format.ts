import { MINUTE_MS } from './instant';

const DAY_MIN = 24 * 60;

export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function splitDuration(durationSec: number): { hours: number; minutes: number } {
  return { hours: Math.floor(durationSec / 3600), minutes: Math.floor((durationSec % 3600) / 60) };
}

/** `m:ss` under an hour, `h:mm:ss` from an hour on, and "Done" at zero. */
export function formatCountdown(remainingSec: number): string {
  if (remainingSec <= 0) {
    return 'Done';
  }
  const { hours, minutes } = splitDuration(remainingSec);
  const seconds = padNumber(remainingSec % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

/** "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationSec: number): string {
  const { hours, minutes } = splitDuration(durationSec);
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "1 hour 30 minutes", for screen readers. Rounds up, so it changes once a minute. */
export function formatSpokenDuration(durationSec: number): string {
  const { hours, minutes } = splitDuration(Math.ceil(durationSec / 60) * 60);
  const hoursText = formatCount(hours, 'hour');
  const minutesText = formatCount(minutes, 'minute');
  if (hours === 0) {
    return minutesText;
  }
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

/** "just now", "12 min ago" or "2 days ago". A future instant, after a clock change, is "just now". */
export function formatTimeAgo(
  instantMs: number,
  nowMs: number,
  formatElapsed: (durationSec: number) => string = formatDuration,
): string {
  const elapsedMin = Math.floor((nowMs - instantMs) / MINUTE_MS);
  if (elapsedMin < 1) {
    return 'just now';
  }
  if (elapsedMin < DAY_MIN) {
    return `${formatElapsed(elapsedMin * 60)} ago`;
  }
  return `${formatCount(Math.floor(elapsedMin / DAY_MIN), 'day')} ago`;
}

export function formatEarlyAlert(earlyAlertMin: number): string {
  return `alert ${earlyAlertMin} min before`;
}

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}
