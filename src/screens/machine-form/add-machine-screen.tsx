import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { createMachine } from '../../actions/machine-actions';
import { DiscardDialog } from '../../components/discard-dialog';
import { getMachines } from '../../db/machine-queries';
import { getNextColor } from '../../domain/machine';
import {
  type MachineDraft,
  getNextMachineDraft,
  toMachineInput,
  validateMachineDraft,
} from '../../domain/machine-draft';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useDoubleTapGuard } from '../../hooks/use-double-tap-guard';
import { useDraftForm } from '../../hooks/use-draft-form';
import { openDashboard } from '../../hooks/use-route-record';
import { Button, ButtonRow } from '../../ui/button';
import { FormScreen } from '../../ui/form-screen';
import { useSetSnackbar } from '../../ui/snackbar-provider';
import { MachineFields } from './machine-fields';

export function AddMachineScreen(): ReactNode {
  const app = useApp();
  const setSnackbar = useSetSnackbar();
  const lastMachine = useDatabaseQuery(getMachines).at(-1);
  const isAddAnotherDisabled = useDoubleTapGuard(lastMachine?.id);
  const { form, submitDraft } = useDraftForm<MachineDraft>(
    { name: '', location: '', color: getNextColor(lastMachine?.color), machineType: 'washer' },
    validateMachineDraft,
  );
  const guard = useDiscardGuard(form.formState.isDirty);

  function saveAndClose(draft: MachineDraft): void {
    if (!guard.isClosing()) {
      createMachine(app, toMachineInput(draft));
      guard.allowClose();
      openDashboard();
    }
  }

  function saveAndContinue(draft: MachineDraft): void {
    const machine = createMachine(app, toMachineInput(draft));
    setSnackbar({ text: `${machine.name} added` });
    form.reset(getNextMachineDraft(machine));
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        footer={
          <ButtonRow hasEqualWidths={false}>
            <Button
              label="Save and add another"
              variant="tonal"
              isDisabled={isAddAnotherDisabled}
              onPress={() => submitDraft(saveAndContinue)}
            />
            <Button label="Save" onPress={() => submitDraft(saveAndClose)} />
          </ButtonRow>
        }
      >
        <MachineFields />
      </FormScreen>
      <DiscardDialog guard={guard} />
    </FormProvider>
  );
}
