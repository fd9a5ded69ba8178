import { stopRun } from '../../src/actions/run-actions';
import { startTestRun } from '../test-app';

/** Starts and stops `runCount` runs, named "Cycle 1" and up, all in the same second. */
export async function createCancelledRuns(app, machine, runCount) {
  for (let number = 1; number <= runCount; number += 1) {
    const run = await startTestRun(app, { machine, name: `Cycle ${number}` });
    stopRun(app, run.id);
  }
}
