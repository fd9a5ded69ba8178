import * as fc from 'fast-check';

import { createTestMachine } from '../test-app';
import { EDIT_COMMANDS } from './edit-commands';
import { assertInvariants, isReconciled } from './invariants';
import { createModel } from './model';
import { createPhone, openApp } from './phone';
import { RUN_COMMANDS } from './run-commands';
import { SYSTEM_COMMANDS } from './system-commands';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCE_COUNT ?? 150);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const TIMEOUT_MS = 120_000 + SEQUENCE_COUNT * 1000;

const COMMAND_SEQUENCE = fc.commands([...RUN_COMMANDS, ...EDIT_COMMANDS, ...SYSTEM_COMMANDS], {
  maxCommands: 60,
  size: 'max',
});

async function runSequence(commands) {
  const phone = await createPhone();
  const model = createModel(phone.services.clock.getNowMs());
  await openApp(model, phone);
  model.machines = ['Washer', 'Dryer'].map((name) => createTestMachine(phone.app, { name }));

  await fc.asyncModelRun(() => ({ model, real: phone }), commands);

  // Whatever the sequence left behind, one foreground with a working OS must repair it.
  phone.app?.notifications.clearFaults();
  await openApp(model, phone);
  expect(isReconciled(model, phone)).toBe(true);
  assertInvariants(model, phone);
  phone.services.sqlite.close();
}

test(
  'the stored runs and the pending alerts match the model after any sequence of commands',
  async () => {
    await fc.assert(fc.asyncProperty(COMMAND_SEQUENCE, runSequence), {
      seed: SEED,
      numRuns: SEQUENCE_COUNT,
    });
  },
  TIMEOUT_MS,
);
