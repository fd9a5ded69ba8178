import { type Run, getEndMs } from '../domain/run';
import { formatTimeAndDay } from '../domain/time-format';
import type { LocalTime } from '../domain/time-zone';

// The confirmations that both the screens and the notification buttons show.

export function formatUnloadedMessage(run: Run): string {
  return `${run.machineNameSnapshot} unloaded`;
}

export function formatNewEndMessage(run: Run, time: LocalTime): string {
  return `${run.machineNameSnapshot} now ends ${formatTimeAndDay(getEndMs(run), time)}`;
}
