import * as fc from 'fast-check';

import { updateStore } from '../../src/actions/store';
import { FAULTY_METHODS } from './faulty-notifications';
import { getPendingKeys } from './invariants';
import { MINUTE_MS } from './model';
import { defineCommand, killApp, openApp } from './phone';

/** Around the 2 s lead time, the alerts of the short cycles, the reminders, and days away. */
const FORWARD_JUMPS_MS = [
  ...[0, 999, 58_000, 59_000],
  ...[1, 2, 5, 15, 30, 90, 2880].map((minutes) => minutes * MINUTE_MS),
];
const BACKWARD_JUMPS_MS = [-1, -10, -60, -1440].map((minutes) => minutes * MINUTE_MS);

function moveClock(model, phone, { jumpMs, isDeliveryLate }) {
  const { clock, notifications } = phone.services;
  clock.advance(jumpMs);
  model.nowMs += jumpMs;
  model.needsReconcile = true;
  if (isDeliveryLate) {
    return;
  }
  const previousKeys = getPendingKeys(phone);
  notifications.deliverDueAlerts();
  const remainingKeys = getPendingKeys(phone);
  const deliveredKeys = previousKeys.filter((key) => !remainingKeys.includes(key));
  model.confirmedAlertKeys = model.confirmedAlertKeys.filter((key) => !deliveredKeys.includes(key));
  model.deliveredPayloads = notifications.deliveryLog.get().map((alert) => alert.payload);
}

const advanceClock = defineCommand(
  'advanceClock',
  { jumpMs: fc.constantFrom(...FORWARD_JUMPS_MS), isDeliveryLate: fc.boolean() },
  moveClock,
);

const blockNextCall = defineCommand(
  'blockNextCall',
  { method: fc.constantFrom('scheduleAlert', 'scheduleAlert', ...FAULTY_METHODS) },
  (model, phone, { method }) => phone.app?.notifications.blockNextCall(method),
);

const unblockCalls = defineCommand('unblockCalls', {}, (model, phone) =>
  phone.app?.notifications.unblockCalls(),
);

/** A command that is listed twice is generated twice as often. */
export const SYSTEM_COMMANDS = [
  advanceClock,
  advanceClock,
  advanceClock,
  defineCommand('setClockBack', { jumpMs: fc.constantFrom(...BACKWARD_JUMPS_MS) }, moveClock),

  defineCommand(
    'changeTimeZone',
    { timeZone: fc.constantFrom('Europe/Berlin', 'Asia/Kathmandu', 'Pacific/Pago_Pago') },
    (model, phone, settings) => updateStore(phone.services.clock.state, settings),
  ),

  defineCommand(
    'setPermission',
    { status: fc.constantFrom('granted', 'askable', 'denied') },
    (model, phone, { status }) => {
      const { state, prompt } = phone.services.notifications;
      updateStore(state, { status });
      prompt.get()?.(status);
    },
  ),

  blockNextCall,
  blockNextCall,
  unblockCalls,
  unblockCalls,
  defineCommand(
    'failNextCall',
    { method: fc.constantFrom(...FAULTY_METHODS) },
    (model, phone, { method }) => phone.app?.notifications.failNextCall(method),
  ),

  defineCommand('killProcess', {}, (model, phone) => killApp(phone)),
  defineCommand('forceStop', {}, (model, phone) => {
    killApp(phone);
    phone.services.notifications.forceStop();
  }),
  defineCommand('openApp', {}, openApp),
];
