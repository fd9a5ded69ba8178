import { createAppContext } from '../src/actions/app-context';
import { createMachine } from '../src/actions/machine-actions';
import { refreshPremium } from '../src/actions/premium-actions';
import { createPreset } from '../src/actions/preset-actions';
import { resumeApp } from '../src/actions/resume-app';
import { startRun } from '../src/actions/start-run';
import { updateStore } from '../src/actions/store';
import { MINUTE_MS } from '../src/domain/instant';
import { createTestServices } from './test-services';

export const COTTON = { name: 'Cotton', durationSec: 5400, earlyAlertMin: 0, soundId: 'chime' };

/** Returns an app context with no screens. `options` are those of `createTestServices`. */
export async function createTestApp(options = {}) {
  return createAppContext(await createTestServices(options));
}

/** Starts a new process on the same database and the same fake OS. */
export async function relaunchTestApp(app) {
  const relaunchedApp = await createAppContext(app);
  resumeApp(relaunchedApp);
  await flushPromises();
  return relaunchedApp;
}

/** Lets queued reconcile passes and store calls complete, without moving the clock. */
export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

/** Moves the clock and lets the OS deliver. The app does not run, as if it were suspended. */
export async function advanceMinutes(app, minutes) {
  await flushPromises();
  app.clock.advance(minutes * MINUTE_MS);
  app.notifications.deliverDueAlerts();
}

export function createTestMachine(app, overrides = {}) {
  const defaults = { name: 'Washer', location: null, color: '#2F7DF6', machineType: 'washer' };
  return createMachine(app, { ...defaults, ...overrides });
}

export function createTestPreset(app, machine, overrides = {}) {
  return createPreset(app, machine.id, { ...COTTON, ...overrides }).preset;
}

/** Starts `preset`, else Cotton with `overrides`, on `machine`, else on a new washer. */
export async function startTestRun(app, { machine, preset, ...overrides } = {}) {
  const { run } = startRun(app, {
    machineId: (machine ?? createTestMachine(app)).id,
    cycle: preset ?? { ...COTTON, ...overrides },
    presetId: preset?.id ?? null,
  });
  await flushPromises();
  return run;
}

export async function grantPremium(app) {
  updateStore(app.purchases.state, { isEntitled: true });
  await refreshPremium(app);
}

/** Returns the pending alerts, earliest first, once the queued reconcile passes have completed. */
export async function getPendingAlerts(app) {
  await flushPromises();
  return app.notifications.state
    .get()
    .pendingAlerts.toSorted((first, second) => first.fireAtMs - second.fireAtMs);
}

/** Returns the pending alerts as `<type> <UTC time>`, such as "finish 13:35:00". */
export async function getSchedule(app) {
  const alerts = await getPendingAlerts(app);
  return alerts.map(({ type, fireAtMs }) => `${type} ${new Date(fireAtMs).toJSON().slice(11, 19)}`);
}

export function getDeliveredTitles(app) {
  return app.notifications.deliveryLog.get().map((alert) => alert.title);
}
