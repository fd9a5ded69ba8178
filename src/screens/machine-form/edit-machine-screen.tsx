import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { deleteMachine, editMachine } from '../../actions/machine-actions';
import { DeleteButton } from '../../components/delete-button';
import { DiscardDialog } from '../../components/discard-dialog';
import { getMachine } from '../../db/machine-queries';
import { getPresets } from '../../db/preset-queries';
import { getOpenRun } from '../../db/run-queries';
import { formatCount } from '../../domain/duration-format';
import type { Machine } from '../../domain/machine';
import {
  type MachineDraft,
  toMachineDraft,
  toMachineInput,
  validateMachineDraft,
} from '../../domain/machine-draft';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useDraftForm } from '../../hooks/use-draft-form';
import { openDashboard, useRouteRecord } from '../../hooks/use-route-record';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form-screen';
import { Text } from '../../ui/text';
import { MachineFields } from './machine-fields';

export function EditMachineScreen(): ReactNode {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  const machine = useRouteRecord(getMachine, machineId);
  return machine && <EditMachineForm machine={machine} />;
}

function EditMachineForm({ machine }: { machine: Machine }): ReactNode {
  const app = useApp();
  const isRunning = useDatabaseQuery(getOpenRun, machine.id)?.status === 'running';
  const presetCount = useDatabaseQuery(getPresets, machine.id).length;
  const { form, submitDraft } = useDraftForm(toMachineDraft(machine), validateMachineDraft);
  const guard = useDiscardGuard(form.formState.isDirty);

  function saveMachine(draft: MachineDraft): void {
    editMachine(app, machine.id, toMachineInput(draft));
    guard.allowClose();
    openDashboard();
  }

  function confirmDelete(): void {
    if (deleteMachine(app, machine.id) === 'deleted') {
      guard.allowClose();
    }
  }

  return (
    <FormProvider {...form}>
      <FormScreen footer={<Button label="Save" onPress={() => submitDraft(saveMachine)} />}>
        <MachineFields />
        <DeleteButton
          label="Delete machine"
          recordName={machine.name}
          consequence={formatDeleteConsequence(machine, presetCount)}
          isDisabled={isRunning}
          onDelete={confirmDelete}
        />
        {isRunning && (
          <Text variant="secondary" color="textSecondary" isCentered>
            A machine can’t be deleted while it’s running.
          </Text>
        )}
      </FormScreen>
      <DiscardDialog guard={guard} />
    </FormProvider>
  );
}

function formatDeleteConsequence({ machineType }: Machine, presetCount: number): string {
  const historyNote = 'Its washes stay in History.';
  if (presetCount === 0) {
    return historyNote;
  }
  return `This also deletes its ${formatCount(presetCount, 'saved cycle')}, which any other ${machineType} can use now. ${historyNote}`;
}
