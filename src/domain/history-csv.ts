import { unparse } from 'papaparse';

import { MINUTE_MS } from './instant';
import { type Run, getEndMs } from './run';
import { RUN_STATUS_LABELS } from './run-format';
import { getWallClock } from './time-zone';

/** Without it, Excel reads the file in a legacy code page and garbles accents and emoji. */
const BYTE_ORDER_MARK = '\uFEFF';

const COLUMNS = [
  'Machine',
  'Cycle',
  'Outcome',
  'Start',
  'End',
  'Unloaded',
  'Minutes',
  'Time zone',
  'Started in time zone',
];

/** Writes the times in `timeZone`, in a form that spreadsheets read as dates in every locale. */
export function formatHistoryCsv(runs: Run[], timeZone: string): string {
  function formatDateTime(instantMs: number): string {
    // This runs three times per row, and `format('YYYY-MM-DD HH:mm:ss')` is several times slower.
    return getWallClock(instantMs, timeZone).toISOString().slice(0, 19).replace('T', ' ');
  }

  const rows = runs.map((run) => {
    const startMs = Date.parse(run.startedAtUtc);
    const endMs = getEndMs(run);
    return [
      run.machineNameSnapshot,
      run.cycleNameSnapshot,
      RUN_STATUS_LABELS[run.status],
      formatDateTime(startMs),
      formatDateTime(endMs),
      run.unloadedAtUtc && formatDateTime(Date.parse(run.unloadedAtUtc)),
      Math.max(0, Math.round((endMs - startMs) / MINUTE_MS)),
      timeZone,
      run.timeZone,
    ];
  });
  return BYTE_ORDER_MARK + unparse({ fields: COLUMNS, data: rows }, { escapeFormulae: true });
}
