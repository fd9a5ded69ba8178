import {
  advanceMinutes,
  createTestApp,
  createTestMachine,
  flushPromises,
  getPendingAlerts,
  relaunchTestApp,
  startTestRun,
} from '../../test/test-app';
import { START_UTC } from '../../test/test-services';
import { MINUTE_MS } from '../domain/instant';
import { editMachine } from './machine-actions';
import { reconcileLiveActivities } from './reconcile-live-activities';
import { resumeApp } from './resume-app';
import { extendRun, finishRunNow, setTimeLeft, stopRun, unloadRun } from './run-actions';
import { undoRunChanges } from './run-change';
import { updateStore } from './store';

function getInstantMs(minutesAfterStart) {
  return Date.parse(START_UTC) + minutesAfterStart * MINUTE_MS;
}

async function getShownContents(app) {
  await flushPromises();
  return app.liveActivities.getActiveActivities().map((activity) => activity.content);
}

async function getFinishAlertRunIds(app) {
  const alerts = await getPendingAlerts(app);
  return alerts.filter((alert) => alert.type === 'finish').map((alert) => alert.payload.runId);
}

let app;

beforeEach(async () => {
  app = await createTestApp();
});

describe('with a 90-minute run', () => {
  let machine, run;

  beforeEach(async () => {
    machine = createTestMachine(app);
    run = await startTestRun(app, { machine });
  });

  test('Start shows one activity', async () => {
    expect(await getShownContents(app)).toMatchObject([
      { runId: run.id, machineName: 'Washer', cycleName: 'Cotton', endMs: getInstantMs(90) },
    ]);
  });

  test('Add 5 min moves its end', async () => {
    extendRun(app, run.id);

    expect(await getShownContents(app)).toMatchObject([{ endMs: getInstantMs(95) }]);
  });

  test('Set time left moves its end', async () => {
    setTimeLeft(app, run.id, 600);

    expect(await getShownContents(app)).toMatchObject([{ endMs: getInstantMs(10) }]);
  });

  test('Set time left to more than 8 hours ends it', async () => {
    setTimeLeft(app, run.id, 9 * 3600);

    expect(await getShownContents(app)).toEqual([]);
  });

  test('editing the machine changes its name and color', async () => {
    editMachine(app, machine.id, { ...machine, name: 'Garage', color: '#E5484D' });

    expect(await getShownContents(app)).toMatchObject([
      { machineName: 'Garage', machineColor: '#E5484D' },
    ]);
  });

  test('Finished already marks it as finished', async () => {
    finishRunNow(app, run.id);

    expect(await getShownContents(app)).toMatchObject([{ isFinished: true }]);
  });

  test('Stop early ends it', async () => {
    stopRun(app, run.id);

    expect(await getShownContents(app)).toEqual([]);
  });

  test('Undo of Stop early shows it again', async () => {
    const { changes } = stopRun(app, run.id);
    await flushPromises();

    undoRunChanges(app, changes);

    expect(await getShownContents(app)).toMatchObject([{ runId: run.id }]);
  });

  test('Undo of Start ends it', async () => {
    undoRunChanges(app, [{ runId: run.id, before: null, after: run }]);

    expect(await getShownContents(app)).toEqual([]);
  });

  test('Mark unloaded ends it', async () => {
    await advanceMinutes(app, 91);

    unloadRun(app, run.id);

    expect(await getShownContents(app)).toEqual([]);
  });

  test('the next start on the finished machine replaces it', async () => {
    await advanceMinutes(app, 91);

    const nextRun = await startTestRun(app, { machine });

    expect(await getShownContents(app)).toMatchObject([{ runId: nextRun.id }]);
  });

  test('another pass changes nothing', async () => {
    const previousState = app.liveActivities.state.get();

    await reconcileLiveActivities(app);

    expect(app.liveActivities.state.get()).toBe(previousState);
  });

  test('a relaunch keeps the same activity', async () => {
    const activities = app.liveActivities.getActiveActivities();

    await relaunchTestApp(app);

    expect(app.liveActivities.getActiveActivities()).toEqual(activities);
  });

  test('a relaunch ends the activity that a failed call left behind', async () => {
    jest.spyOn(app.liveActivities, 'endActivity').mockRejectedValueOnce(new Error('End failed'));
    stopRun(app, run.id);
    expect(await getShownContents(app)).toHaveLength(1);

    await relaunchTestApp(app);

    expect(await getShownContents(app)).toEqual([]);
  });

  test('a relaunch does not restart an activity that the user dismissed', async () => {
    const [activity] = app.liveActivities.getActiveActivities();
    app.liveActivities.dismissActivity(activity.id);

    await relaunchTestApp(app);

    expect(await getShownContents(app)).toEqual([]);
  });

  test('it is still shown at a new end beyond the 8 hours of the first activity', async () => {
    await advanceMinutes(app, 60);

    setTimeLeft(app, run.id, 450 * 60);
    await advanceMinutes(app, 449);

    expect(await getShownContents(app)).toMatchObject([{ endMs: getInstantMs(510) }]);
  });
});

test('a run with more than 8 hours left gets its activity at a later foreground', async () => {
  const run = await startTestRun(app, { durationSec: 9 * 3600 });
  expect(await getShownContents(app)).toEqual([]);
  await advanceMinutes(app, 61);

  resumeApp(app);

  expect(await getShownContents(app)).toMatchObject([{ runId: run.id }]);
});

test('a start that was refused in the background is retried on foreground', async () => {
  updateStore(app.liveActivities.state, { isInForeground: false });
  const run = await startTestRun(app);
  expect(await getShownContents(app)).toEqual([]);
  updateStore(app.liveActivities.state, { isInForeground: true });

  resumeApp(app);

  expect(await getShownContents(app)).toMatchObject([{ runId: run.id }]);
});

test('with activities disabled, a run gets its alert and no error is logged', async () => {
  updateStore(app.liveActivities.state, { isEnabled: false });

  const run = await startTestRun(app);

  expect(await getShownContents(app)).toEqual([]);
  expect(await getFinishAlertRunIds(app)).toEqual([run.id]);
  expect(app.recordedCalls.errors).toEqual([]);
});

describe('over the limit', () => {
  let firstRun, secondRun;

  beforeEach(async () => {
    updateStore(app.liveActivities.state, { maxActiveCount: 1 });
    firstRun = await startTestRun(app, { durationSec: 600 });
    secondRun = await startTestRun(app, { durationSec: 1200 });
  });

  test('a run without an activity gets its alert', async () => {
    expect(await getShownContents(app)).toMatchObject([{ runId: firstRun.id }]);
    expect(await getFinishAlertRunIds(app)).toEqual([firstRun.id, secondRun.id]);
  });

  test('a run gets its activity when another one ends', async () => {
    stopRun(app, firstRun.id);

    expect(await getShownContents(app)).toMatchObject([{ runId: secondRun.id }]);
  });
});

test('a failure is logged and is not an alert failure', async () => {
  const error = new Error('Start failed');
  jest.spyOn(app.liveActivities, 'startActivity').mockRejectedValueOnce(error);

  await startTestRun(app);

  expect(app.recordedCalls.errors).toEqual([error]);
  expect(app.alertStatus.get().hasFailure).toBe(false);
});

test('a call that never settles does not block alerts', async () => {
  jest.spyOn(app.liveActivities, 'getActivities').mockReturnValue(new Promise(() => {}));

  const run = await startTestRun(app);

  expect(await getFinishAlertRunIds(app)).toEqual([run.id]);
});

test('Stop early during a slow start leaves no activity', async () => {
  const { startActivity } = app.liveActivities;
  jest.spyOn(app.liveActivities, 'startActivity').mockImplementation(async (content) => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return startActivity(content);
  });
  const run = await startTestRun(app);

  stopRun(app, run.id);
  await jest.advanceTimersByTimeAsync(5000);

  expect(await getShownContents(app)).toEqual([]);
});
