import { useMemo, useSyncExternalStore } from 'react';

import { MINUTE_MS } from '../domain/instant';
import type { LocalTime } from '../domain/time-zone';
import { useApp } from './use-app';

/** Evaluates `select` on every tick, and renders only when its result changes. */
export function useTime<Value extends string | number | boolean>(
  select: (time: LocalTime) => Value,
): Value {
  const { time } = useApp();
  return useSyncExternalStore(time.subscribe, () => select(time.get()));
}

/** The time rounded down to the minute, for lists that format many clock times and no countdown. */
export function useMinuteTime(): LocalTime {
  const nowMs = useTime((time) => time.nowMs - (time.nowMs % MINUTE_MS));
  const timeZone = useTime((time) => time.timeZone);
  const uses24HourClock = useTime((time) => time.uses24HourClock);
  const firstWeekday = useTime((time) => time.firstWeekday);
  return useMemo(
    () => ({ nowMs, timeZone, uses24HourClock, firstWeekday }),
    [nowMs, timeZone, uses24HourClock, firstWeekday],
  );
}
