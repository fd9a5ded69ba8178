import { type Store, updateStore } from '../../src/actions/store';
import type { TimeSettings } from '../../src/domain/time-zone';
import type { Clock } from '../../src/services/clock';
import { type KeyValueStorage, createPersistedStore } from './persisted-store';

interface FakeClockState extends TimeSettings {
  offsetMs: number;
}

export interface FakeClock extends Clock {
  state: Store<FakeClockState>;
  /** A negative `durationMs` sets the clock back. */
  advance(durationMs: number): void;
}

/** Runs at the speed of `Date.now()`, at an adjustable offset from it. */
export function createFakeClock(storage: KeyValueStorage, settings: TimeSettings): FakeClock {
  const state = createPersistedStore(storage, 'clock', { ...settings, offsetMs: 0 });
  return {
    state,
    getNowMs: () => Date.now() + state.get().offsetMs,
    getTimeSettings() {
      const { timeZone, uses24HourClock, firstWeekday } = state.get();
      return { timeZone, uses24HourClock, firstWeekday };
    },
    advance: (durationMs) => updateStore(state, { offsetMs: state.get().offsetMs + durationMs }),
  };
}
