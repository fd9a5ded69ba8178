import { router, useLocalSearchParams } from 'expo-router';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { createPreset } from '../../actions/preset-actions';
import { DiscardDialog } from '../../components/discard-dialog';
import { getMachine } from '../../db/machine-queries';
import { getPresetCount } from '../../db/preset-queries';
import { getSettings } from '../../db/settings-queries';
import {
  type CycleDraft,
  createCycleDraft,
  toCycle,
  validateCycleDraft,
} from '../../domain/cycle-draft';
import { FREE_PRESET_LIMIT } from '../../domain/premium';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useIsPremium } from '../../hooks/use-premium';
import { useRouteRecord } from '../../hooks/use-route-record';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormScreen } from '../../ui/form-screen';
import { Footnote } from '../../ui/section';
import { CycleFields } from './cycle-fields';

export function AddCycleScreen(): ReactNode {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  const machine = useRouteRecord(getMachine, machineId);
  return machine && <AddCycleForm machineId={machine.id} />;
}

function AddCycleForm({ machineId }: { machineId: string }): ReactNode {
  const app = useApp();
  const settings = useDatabaseQuery(getSettings);
  const { form, submitDraft } = useDraftForm(createCycleDraft(settings), validateCycleDraft);
  const guard = useDiscardGuard(form.formState.isDirty);

  function saveCycle(draft: CycleDraft): void {
    if (guard.isClosing()) {
      return;
    }
    if (createPreset(app, machineId, toCycle(draft)).outcome === 'presetLimitReached') {
      router.navigate('/premium');
      return;
    }
    guard.allowClose();
    router.dismissTo(`/machines/${machineId}`);
  }

  return (
    <FormProvider {...form}>
      <FormScreen footer={<Button label="Save" onPress={() => submitDraft(saveCycle)} />}>
        <FreeLimitNote />
        <CycleFields />
      </FormScreen>
      <DiscardDialog guard={guard} />
    </FormProvider>
  );
}

function FreeLimitNote(): ReactNode {
  const isPremium = useIsPremium();
  const usedCount = Math.min(useDatabaseQuery(getPresetCount), FREE_PRESET_LIMIT);
  const usage = `${usedCount} of ${FREE_PRESET_LIMIT} free cycles used`;
  if (isPremium) {
    return null;
  }
  if (usedCount < FREE_PRESET_LIMIT) {
    return <Footnote text={usage} />;
  }
  return (
    <Banner
      tone="accent"
      icon={Sparkles}
      title={usage}
      description="Saving another needs Premium. “Just this once” is always free."
    />
  );
}
