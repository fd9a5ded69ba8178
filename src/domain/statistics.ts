import type { Dayjs } from 'dayjs';

import { type LocalTime, getDayStartMs, getWallClock } from './time-zone';

const WEEK_COUNT = 8;

export interface Week {
  /** The wall-clock date on which the week begins. */
  firstDay: Dayjs;
  startMs: number;
  /** Exclusive. */
  endMs: number;
}

export interface WeekTotal extends Week {
  washCount: number;
}

export interface MachineTotal {
  id: string;
  name: string;
  color: string;
  runningSec: number;
}

export interface Statistics {
  /** Oldest first; the last one is the current week. */
  weeks: WeekTotal[];
  /** Longest running time first. */
  machines: MachineTotal[];
  /** Runs that have both a finish time and an unload time. */
  unloadCount: number;
  averageUnloadSec: number | null;
}

/** Returns the current calendar week and the 7 before it, oldest first. */
export function getRecentWeeks({ nowMs, timeZone, firstWeekday }: LocalTime): Week[] {
  const today = getWallClock(nowMs, timeZone).startOf('day');
  const currentFirstDay = today.subtract((today.day() - firstWeekday + 7) % 7, 'day');
  return Array.from({ length: WEEK_COUNT }, (_, index) => {
    const firstDay = currentFirstDay.subtract(WEEK_COUNT - 1 - index, 'week');
    return {
      firstDay,
      startMs: getDayStartMs(firstDay, timeZone),
      endMs: getDayStartMs(firstDay.add(1, 'week'), timeZone),
    };
  });
}
