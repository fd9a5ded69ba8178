import { getAlertKey, getExpectedAlerts, isOpen } from './model';

export function assertInvariants(model, phone) {
  assertStoredRuns(model, phone);

  const expectedAlerts = getExpectedAlerts(model);
  const expectedKeys = expectedAlerts.map((alert) => alert.key);
  model.confirmedAlertKeys = model.confirmedAlertKeys.filter((key) => expectedKeys.includes(key));
  if (isReconciled(model, phone)) {
    assertPendingAlerts(model, phone, expectedAlerts);
    assertDeliveredAlerts(model, phone);
  }
}

/** Whether the app's last pass has completed and reported success. No extra pass hides a defect. */
export function isReconciled(model, { app }) {
  return (
    app !== null &&
    !model.needsReconcile &&
    !app.notifications.hasBlockedCalls() &&
    !app.alertStatus.get().hasFailure
  );
}

export function getPendingKeys(phone) {
  return phone.services.notifications.state.get().pendingAlerts.map(getPendingKey);
}

function getPendingKey(alert) {
  return getAlertKey({ ...alert, runId: alert.payload.runId });
}

/** No committed run is lost or altered, and each machine has at most one open run. */
function assertStoredRuns(model, phone) {
  const query = 'select id, machine_id, status, planned_end_utc from runs';
  const rows = phone.services.sqlite.exec(query)[0]?.values ?? [];
  const expectedRuns = [...model.runs.values()];
  const expectedRows = expectedRuns.map(({ id, machineId, status, endMs }) =>
    [id, machineId, status, new Date(endMs).toJSON()].join(' '),
  );
  expect(rows.map((row) => row.join(' ')).sort()).toEqual(expectedRows.sort());

  const occupiedMachineIds = expectedRuns.filter(isOpen).map((run) => run.machineId);
  const occupiedMachines = model.machines.filter(({ id }) => occupiedMachineIds.includes(id));
  expect(occupiedMachineIds).toHaveLength(occupiedMachines.length);
}

function assertPendingAlerts(model, phone, expectedAlerts) {
  const { pendingAlerts, disarmedIds } = phone.services.notifications.state.get();
  const pendingKeys = getPendingKeys(phone);
  const armedAlerts = pendingAlerts.filter((alert) => !disarmedIds.includes(alert.id));

  function isArmed({ key, title, channel }) {
    return armedAlerts.some(
      (alert) => getPendingKey(alert) === key && alert.title === title && alert.channel === channel,
    );
  }

  expect({
    missingAlerts: expectedAlerts.filter((alert) => alert.isUpcoming && !isArmed(alert)),
    orphanKeys: pendingKeys.filter((key) => !expectedAlerts.some((alert) => alert.key === key)),
    duplicateKeys: pendingKeys.filter((key, index) => pendingKeys.indexOf(key) !== index),
    undeliveredKeys: model.confirmedAlertKeys.filter((key) => !pendingKeys.includes(key)),
  }).toEqual({ missingAlerts: [], orphanKeys: [], duplicateKeys: [], undeliveredKeys: [] });
  model.confirmedAlertKeys = pendingKeys;
}

function assertDeliveredAlerts(model, phone) {
  const openRunIds = [...model.runs.values()].filter(isOpen).map((run) => run.id);
  const { deliveredAlerts } = phone.services.notifications.state.get();
  expect(deliveredAlerts.filter((alert) => !openRunIds.includes(alert.payload.runId))).toEqual([]);
}
