import * as fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';

import { createAppContext } from '../../src/actions/app-context';
import { resumeApp } from '../../src/actions/resume-app';
import { createTestServices } from '../test-services';
import { createFaultyNotifications } from './faulty-notifications';
import { assertInvariants } from './invariants';
import { finishDueRuns } from './model';

/** The system under test: the fake OS and the database, and the app while its process lives. */
export async function createPhone() {
  let idCount = 0;
  const services = { ...(await createTestServices()), createId: () => `id${++idCount}` };
  return { services, app: null };
}

/** Launches the app, or brings it to the foreground. */
export async function openApp(model, phone) {
  const { services } = phone;
  phone.app ??= await createAppContext({
    ...services,
    notifications: createFaultyNotifications(services.notifications),
  });
  resumeApp(phone.app);
  recordCommit(model);
  await setImmediate();
}

export function killApp(phone) {
  phone.app?.notifications.killProcess();
  phone.app = null;
}

function recordCommit(model) {
  finishDueRuns(model);
  model.needsReconcile = false;
}

/** Returns an arbitrary command that runs `execute` and then checks the invariants. */
export function defineCommand(name, arbitraries, execute, isEnabled = () => true) {
  return fc.record(arbitraries).map((parameters) => ({
    toString: () => `${name}(${JSON.stringify(parameters)})`,
    check: isEnabled,
    async run(model, phone) {
      await execute(model, phone, parameters);
      await setImmediate();
      assertInvariants(model, phone);
    },
  }));
}

/** Like `defineCommand`, for a write by the user. The process may die right after the commit. */
export function defineAction(name, arbitraries, execute, isEnabled) {
  const diesAfterCommit = fc.nat(9).map((value) => value === 9);

  async function executeAction(model, phone, parameters) {
    if (!phone.app) {
      await openApp(model, phone);
    }
    const previousUndo = model.undo;
    recordCommit(model);
    execute(model, phone.app, parameters);
    if (previousUndo) {
      previousUndo.isLatestAction = false;
    }
    if (parameters.diesAfterCommit) {
      killApp(phone);
    }
  }

  return defineCommand(name, { ...arbitraries, diesAfterCommit }, executeAction, isEnabled);
}

export const INDEX = fc.nat(3);

/** Counts from the end, so that a small `index` selects a recent element. */
export function selectElement(elements, index) {
  return elements.at(-1 - (index % elements.length));
}

/** Short cycles are the common case, so that clock jumps of a few minutes cross their alerts. */
export const CYCLE = fc
  .record({
    name: fc.constantFrom('Cotton', 'Wool'),
    durationMin: fc.constantFrom(1, 2, 5, 10, 90, 599),
    earlyAlertMin: fc.constantFrom(0, 1, 5, 60),
    soundId: fc.constantFrom('chime', 'harp'),
  })
  .map(({ durationMin, earlyAlertMin, ...cycle }) => ({
    ...cycle,
    durationSec: durationMin * 60,
    earlyAlertMin: Math.min(earlyAlertMin, durationMin - 1),
  }));
