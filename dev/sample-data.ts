import type { Database } from '../src/db/database';
import { insertMachine } from '../src/db/machine-queries';
import { insertPreset } from '../src/db/preset-queries';
import { saveRun } from '../src/db/run-queries';
import type { Cycle } from '../src/domain/cycle';
import { HOUR_MS, MINUTE_MS, SECOND_MS, toUtcString } from '../src/domain/instant';
import { MACHINE_COLORS, type Machine, type MachineInput } from '../src/domain/machine';
import { type Run, createRun, toFinished } from '../src/domain/run';
import type { LocalTime } from '../src/domain/time-zone';

interface SampleMachine extends MachineInput {
  /** The cycle of its runs. */
  cycle: Cycle;
  presets: Cycle[];
  /** Negative for a run that has finished. Undefined for an idle machine. */
  remainingSec?: number;
  pastRunCount: number;
}

function createCycle(name: string, durationMin: number, earlyAlertMin = 0): Cycle {
  return { name, durationSec: durationMin * 60, earlyAlertMin, soundId: 'chime' };
}

const QUICK_WASH = createCycle('Quick wash', 30);
const COTTON = createCycle('Cotton 40°', 90, 5);
const CUPBOARD_DRY = createCycle('Cupboard dry', 100);
const LONG_NAME_CYCLE = createCycle('Delicates and wool, extra rinse, no spin', 215, 15);

const [BLUE, TEAL, GREEN, , ORANGE, , , VIOLET] = MACHINE_COLORS;
const WASHER = { machineType: 'washer', location: 'Basement', presets: [] as Cycle[] } as const;
const DRYER = { ...WASHER, machineType: 'dryer', cycle: CUPBOARD_DRY } as const;

const HOUSEHOLD: SampleMachine[] = [
  {
    ...WASHER,
    name: 'Washer 2',
    color: ORANGE.hex,
    cycle: createCycle('Towels', 70),
    remainingSec: -730,
    pastRunCount: 9,
  },
  {
    ...WASHER,
    name: 'Basement left',
    color: BLUE.hex,
    cycle: COTTON,
    remainingSec: 2492,
    pastRunCount: 17,
  },
  {
    ...DRYER,
    name: 'Heat-pump dryer',
    color: VIOLET.hex,
    presets: [CUPBOARD_DRY],
    remainingSec: 4685,
    pastRunCount: 12,
  },
  {
    ...WASHER,
    name: 'Washer 3',
    color: TEAL.hex,
    cycle: QUICK_WASH,
    presets: [QUICK_WASH, COTTON],
    pastRunCount: 6,
  },
  { ...DRYER, name: 'Dryer 2', color: GREEN.hex, pastRunCount: 0 },
];

/** Every name has the maximum of 40 characters. */
function createLaundryRoom(machineCount: number): SampleMachine[] {
  return Array.from({ length: machineCount }, (_, index) => ({
    name: `Residents’ laundry room, back wall no ${String(index + 1).padStart(2, '0')}`,
    location: 'Building C, lower ground floor, behind the bicycle storeroom',
    color: (MACHINE_COLORS[index % MACHINE_COLORS.length] ?? BLUE).hex,
    machineType: index % 6 === 5 ? 'dryer' : 'washer',
    cycle: LONG_NAME_CYCLE,
    presets: index === 2 ? [LONG_NAME_CYCLE, QUICK_WASH] : [],
    remainingSec: [-5400, 12_000, undefined][index % 3],
    pastRunCount: 3 + ((index * 7) % 11),
  }));
}

export const SAMPLE_SETS = {
  Household: HOUSEHOLD,
  '12 machines': createLaundryRoom(12),
  '20 machines': createLaundryRoom(20),
};

/** Fills a migrated, empty database. */
export function insertSampleData(
  database: Database,
  samples: SampleMachine[],
  time: LocalTime,
): void {
  const createdAt = toUtcString(time.nowMs);
  samples.forEach((sample, sortOrder) => {
    const { cycle, presets, remainingSec, pastRunCount, ...input } = sample;
    const machine = { ...input, id: crypto.randomUUID(), sortOrder, createdAt, archived: false };
    insertMachine(database, machine);
    presets.forEach((preset, index) => {
      const id = crypto.randomUUID();
      insertPreset(database, { ...preset, id, machineId: machine.id, sortOrder: index, createdAt });
    });
    for (let index = 0; index < pastRunCount; index += 1) {
      saveRun(database, createPastRun(machine, cycle, index, time));
    }
    if (remainingSec !== undefined) {
      const nowMs = time.nowMs - (cycle.durationSec - remainingSec) * SECOND_MS;
      saveRun(database, createSampleRun(machine, cycle, { ...time, nowMs }));
    }
  });
}

function createSampleRun(machine: Machine, cycle: Cycle, { nowMs, timeZone }: LocalTime): Run {
  return createRun({ id: crypto.randomUUID(), machine, cycle, presetId: null, nowMs, timeZone });
}

/** Spreads a machine's runs unevenly over the past weeks. Every seventh is cancelled. */
function createPastRun(machine: Machine, cycle: Cycle, index: number, time: LocalTime): Run {
  const ageHours =
    17 + machine.sortOrder * 2.3 + index * (61 + machine.sortOrder * 23) + index ** 2;
  const startMs = time.nowMs - ageHours * HOUR_MS;
  const run = createSampleRun(machine, cycle, { ...time, nowMs: startMs });
  if ((index + machine.sortOrder) % 7 === 3) {
    return { ...run, status: 'cancelled', cancelledAtUtc: toUtcString(startMs + 4 * MINUTE_MS) };
  }
  const unloadedAtMs = Date.parse(run.plannedEndUtc) + (3 + ((index * 11) % 24)) * MINUTE_MS;
  return { ...toFinished(run), status: 'unloaded', unloadedAtUtc: toUtcString(unloadedAtMs) };
}
