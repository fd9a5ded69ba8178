import type { SoundId } from './sound';

const MIN_DURATION_SEC = 60;
export const MAX_DURATION_SEC = 35_940;
export const MAX_EARLY_ALERT_MIN = 60;

/** What a run needs in order to start, whether or not it is saved as a preset. */
export interface Cycle {
  name: string;
  durationSec: number;
  /** 0 means no early alert. */
  earlyAlertMin: number;
  soundId: SoundId;
}

export interface CyclePreset extends Cycle {
  id: string;
  machineId: string;
  sortOrder: number;
  createdAt: string;
}

export function isValidDuration(durationSec: number): boolean {
  return durationSec >= MIN_DURATION_SEC && durationSec <= MAX_DURATION_SEC;
}

export function isValidEarlyAlert(earlyAlertMin: number, durationSec: number): boolean {
  return (
    earlyAlertMin >= 0 && earlyAlertMin <= MAX_EARLY_ALERT_MIN && earlyAlertMin * 60 < durationSec
  );
}

export function assertValidCycle({ durationSec, earlyAlertMin }: Cycle): void {
  if (!isValidDuration(durationSec) || !isValidEarlyAlert(earlyAlertMin, durationSec)) {
    throw new Error(`Invalid cycle: durationSec=${durationSec}, earlyAlertMin=${earlyAlertMin}`);
  }
}
