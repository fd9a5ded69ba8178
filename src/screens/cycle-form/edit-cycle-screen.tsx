import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { deletePreset, editPreset } from '../../actions/preset-actions';
import { DeleteButton } from '../../components/delete-button';
import { DiscardDialog } from '../../components/discard-dialog';
import { getPreset } from '../../db/preset-queries';
import type { CyclePreset } from '../../domain/cycle';
import {
  type CycleDraft,
  toCycle,
  toCycleDraft,
  validateCycleDraft,
} from '../../domain/cycle-draft';
import { useApp } from '../../hooks/use-app';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useRouteRecord } from '../../hooks/use-route-record';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form-screen';
import { CycleFields } from './cycle-fields';

export function EditCycleScreen(): ReactNode {
  const { presetId } = useLocalSearchParams<{ presetId: string }>();
  const preset = useRouteRecord(getPreset, presetId, router.back);
  return preset && <EditCycleForm preset={preset} />;
}

function EditCycleForm({ preset }: { preset: CyclePreset }): ReactNode {
  const app = useApp();
  const { form, submitDraft } = useDraftForm(toCycleDraft(preset), validateCycleDraft);
  const guard = useDiscardGuard(form.formState.isDirty);

  function saveCycle(draft: CycleDraft): void {
    editPreset(app, preset.id, toCycle(draft));
    guard.allowClose();
    router.dismissTo(`/machines/${preset.machineId}`);
  }

  function confirmDelete(): void {
    deletePreset(app, preset.id);
    guard.allowClose();
  }

  return (
    <FormProvider {...form}>
      <FormScreen footer={<Button label="Save" onPress={() => submitDraft(saveCycle)} />}>
        <CycleFields />
        <DeleteButton
          label="Delete cycle"
          recordName={preset.name}
          consequence="Past washes stay in History, and a running timer keeps going."
          onDelete={confirmDelete}
        />
      </FormScreen>
      <DiscardDialog guard={guard} />
    </FormProvider>
  );
}
