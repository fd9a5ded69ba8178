// The expected behaviour, written without the app's own rules: this file imports nothing.

export const MINUTE_MS = 60_000;
const MAX_TIME_LEFT_MS = 599 * MINUTE_MS;

export function createModel(nowMs) {
  return {
    nowMs,
    machines: [],
    presets: [],
    /** By id: `{ id, machineId, cycle, status, endMs }`. A value is replaced, never mutated. */
    runs: new Map(),
    unloadRemindersEnabled: true,
    /** The last action that can be undone: `{ changes, previousRuns, isLatestAction }`. */
    undo: null,
    /** The payloads of the alerts delivered so far, whose buttons the user can press. */
    deliveredPayloads: [],
    /** True from a change outside the app until the app next starts a reconcile pass. */
    needsReconcile: false,
    /** Alerts seen pending, which have been neither delivered nor made obsolete since. */
    confirmedAlertKeys: [],
  };
}

export function isOpen(run) {
  return run.status === 'running' || run.status === 'finished';
}

export function getOpenRun(model, machineId) {
  return [...model.runs.values()].find((run) => run.machineId === machineId && isOpen(run));
}

export function finishDueRuns(model) {
  for (const run of model.runs.values()) {
    if (run.status === 'running' && run.endMs <= model.nowMs) {
      model.runs.set(run.id, { ...run, status: 'finished' });
    }
  }
}

export function truncateToSecond(instantMs) {
  return instantMs - (instantMs % 1000);
}

function toRunning(run, endMs) {
  return { ...run, status: 'running', endMs: truncateToSecond(endMs) };
}

/** Each returns the next value of the run, null to delete it, or false to refuse. */
export const TRANSITIONS = {
  stop: (run) => run.status === 'running' && { ...run, status: 'cancelled' },
  finishNow: (run, nowMs) =>
    run.status === 'running' && { ...run, status: 'finished', endMs: truncateToSecond(nowMs) },
  unload: (run) => run.status === 'finished' && { ...run, status: 'unloaded' },
  extend: (run, nowMs) =>
    isOpen(run) &&
    nowMs <= run.endMs + 30 * MINUTE_MS &&
    toRunning(run, Math.min(Math.max(run.endMs, nowMs) + 5 * MINUTE_MS, nowMs + MAX_TIME_LEFT_MS)),
  setTimeLeft: (run, nowMs, minutes) => isOpen(run) && toRunning(run, nowMs + minutes * MINUTE_MS),
  delete: (run) => run.status !== 'running' && null,
};

export function getAlertKey({ runId, type, fireAtMs }) {
  return `${runId} ${type} ${new Date(fireAtMs).toJSON()}`;
}

/** Returns the alerts of the open runs. `isUpcoming` marks those that must have a live alarm. */
export function getExpectedAlerts(model) {
  return [...model.runs.values()].filter(isOpen).flatMap((run) => {
    const { name, earlyAlertMin, soundId } = run.cycle;
    const machine = model.machines.find(({ id }) => id === run.machineId);
    const isRunning = run.status === 'running';

    function createAlert(type, offsetMin, text) {
      const fireAtMs = run.endMs + offsetMin * MINUTE_MS;
      return {
        key: getAlertKey({ runId: run.id, type, fireAtMs }),
        title: `${machine.name}: ${name} ${text}`,
        channel: type === 'reminder' ? 'reminders' : soundId,
        isUpcoming: fireAtMs >= model.nowMs + 2000 && (isRunning || type === 'reminder'),
      };
    }

    const earlyOffsetsMin = isRunning && earlyAlertMin > 0 ? [-earlyAlertMin] : [];
    const reminderOffsetsMin = model.unloadRemindersEnabled ? [15, 60] : [];
    return [
      ...earlyOffsetsMin.map((min) => createAlert('early', min, `ends in ${earlyAlertMin} min`)),
      createAlert('finish', 0, 'finished'),
      ...reminderOffsetsMin.map((min) => createAlert('reminder', min, 'is waiting to be unloaded')),
    ];
  });
}
