import { MACHINE_COLORS } from '../../domain/machine';
import { type Statistics, getRecentWeeks } from '../../domain/statistics';
import type { LocalTime } from '../../domain/time-zone';

const WASH_COUNTS = [3, 4, 2, 6, 7, 3, 4, 5];

/** The figures of the locked preview. */
export function getExampleStatistics(time: LocalTime): Statistics {
  return {
    weeks: getRecentWeeks(time).map((week, index) => ({
      ...week,
      washCount: WASH_COUNTS[index] ?? 0,
    })),
    machines: [
      { id: 'washer', name: 'Washer', color: MACHINE_COLORS[0].hex, runningSec: 41.5 * 3600 },
      { id: 'dryer', name: 'Dryer', color: MACHINE_COLORS[4].hex, runningSec: 26 * 3600 },
    ],
    unloadCount: 31,
    averageUnloadSec: 14 * 60,
  };
}
