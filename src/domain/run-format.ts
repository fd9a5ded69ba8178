import { formatSpokenDuration, formatTimeAgo } from './duration-format';
import type { Machine } from './machine';
import { type Run, type RunStatus, getEndMs, getRemainingSec } from './run';
import { formatClockTime, formatTimeAndDay, formatZoneName } from './time-format';
import { type LocalTime, type TimeSettings, getWallClock, isKnownTimeZone } from './time-zone';

export const RUN_STATUS_LABELS: Record<RunStatus, string> = {
  running: 'Running',
  finished: 'Finished',
  unloaded: 'Unloaded',
  cancelled: 'Cancelled',
};

/** "13:05–14:35". */
export function formatRunTimes(run: Run, settings: TimeSettings): string {
  const startTime = formatClockTime(Date.parse(run.startedAtUtc), settings);
  return `${startTime}–${formatClockTime(getEndMs(run), settings)}`;
}

/**
 * "Started at 07:05 New York time", or null if the current zone's clock showed the same. Comparing
 * clocks makes two ids of one zone equal, which Hermes offers no reliable way to detect.
 */
export function formatStartZone(run: Run, settings: TimeSettings): string | null {
  if (run.timeZone === settings.timeZone) {
    return null;
  }
  const zoneName = formatZoneName(run.timeZone);
  if (!isKnownTimeZone(run.timeZone)) {
    return `Started in ${zoneName} time`;
  }
  const startMs = Date.parse(run.startedAtUtc);
  if (getWallClock(startMs, run.timeZone).isSame(getWallClock(startMs, settings.timeZone))) {
    return null;
  }
  const startTime = formatClockTime(startMs, { ...settings, timeZone: run.timeZone });
  return `Started at ${startTime} ${zoneName} time`;
}

/** "running, Cotton, 42 minutes left, ends 2:35 PM". Changes at most once a minute. */
export function formatSpokenRun(run: Run, time: LocalTime): string {
  const endMs = getEndMs(run);
  if (run.status === 'running') {
    const timeLeft = formatSpokenDuration(getRemainingSec(run, time.nowMs));
    const endTime = formatTimeAndDay(endMs, time);
    return `running, ${run.cycleNameSnapshot}, ${timeLeft} left, ends ${endTime}`;
  }
  const state = run.status === 'finished' ? 'done' : run.status;
  const timeAgo = formatTimeAgo(endMs, time.nowMs, formatSpokenDuration);
  return `${state}, ${run.cycleNameSnapshot}, ended ${timeAgo}`;
}

export function formatSpokenMachine(machine: Machine, run: Run | null, time: LocalTime): string {
  if (run) {
    return `${machine.name}, ${formatSpokenRun(run, time)}`;
  }
  return [machine.name, 'idle', machine.location].filter(Boolean).join(', ');
}

/** "1 to unload · next ends 14:35". */
export function formatDashboardSummary(openRuns: Run[], time: LocalTime): string {
  const finishedCount = openRuns.filter((run) => run.status === 'finished').length;
  const endsMs = openRuns.filter((run) => run.status === 'running').map(getEndMs);
  if (endsMs.length === 0) {
    return finishedCount > 0 ? `${finishedCount} to unload` : 'Nothing running';
  }
  const nextEnd = formatTimeAndDay(Math.min(...endsMs), time);
  return finishedCount > 0
    ? `${finishedCount} to unload · next ends ${nextEnd}`
    : `Next ends ${nextEnd}`;
}

export function formatUnloadedMessage(run: Run): string {
  return `${run.machineNameSnapshot} unloaded`;
}

export function formatNewEndMessage(run: Run, time: LocalTime): string {
  return `${run.machineNameSnapshot} now ends ${formatTimeAndDay(getEndMs(run), time)}`;
}
