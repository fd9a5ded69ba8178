import { getAllRuns } from '../db/history-queries';
import { formatHistoryCsv } from '../domain/history-csv';
import { getWallClock } from '../domain/time-zone';
import type { AppContext } from './app-context';

export async function exportHistory(app: AppContext): Promise<void> {
  const { timeZone } = app.clock.getTimeSettings();
  const date = getWallClock(app.clock.getNowMs(), timeZone).format('YYYY-MM-DD');
  const content = formatHistoryCsv(getAllRuns(app.database), timeZone);
  await app.sharing.shareCsvFile(`laundry-history-${date}.csv`, content);
}
