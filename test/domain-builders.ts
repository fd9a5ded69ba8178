import { createRun } from '../src/domain/run';
import { COTTON } from './test-app';
import { BERLIN, START_UTC } from './test-services';

export const START_MS = Date.parse(START_UTC);
/** The end of the run that `buildRun` returns: 14:35 in Berlin. */
export const END_MS = START_MS + COTTON.durationSec * 1000;

/** Returns a running Cotton run on "Washer", with `overrides`. It is stored nowhere. */
export function buildRun(overrides = {}) {
  const run = createRun({
    id: 'run',
    machine: { id: 'machine', name: 'Washer' },
    cycle: COTTON,
    presetId: null,
    nowMs: START_MS,
    timeZone: BERLIN.timeZone,
  });
  return { ...run, ...overrides };
}

export function buildLocalTime(nowUtc = START_UTC, overrides = {}) {
  return { ...BERLIN, nowMs: Date.parse(nowUtc), ...overrides };
}
