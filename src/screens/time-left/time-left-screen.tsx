import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { setTimeLeft } from '../../actions/run-actions';
import { DurationFields } from '../../components/duration-fields';
import { MachineDoor } from '../../components/machine-door';
import { getOpenRunWithMachine } from '../../db/run-queries';
import { type DurationDraft, toDurationSec, validateTimeLeftDraft } from '../../domain/cycle-draft';
import { formatNewEndMessage } from '../../domain/run-format';
import { useApp } from '../../hooks/use-app';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useRouteRecord } from '../../hooks/use-route-record';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Footnote } from '../../ui/section';
import { Sheet } from '../../ui/sheet';
import { useSetSnackbar } from '../../ui/snackbar-provider';

export function TimeLeftScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const app = useApp();
  const setSnackbar = useSetSnackbar();
  const record = useRouteRecord(getOpenRunWithMachine, runId);
  // Blank, not the current time left: typing "55" must not keep a prefilled hour.
  const { form, submitDraft } = useDraftForm({ hours: '', minutes: '' }, validateTimeLeftDraft);
  if (!record) {
    return null;
  }

  function saveTimeLeft(draft: DurationDraft): void {
    const result = setTimeLeft(app, runId, toDurationSec(draft));
    if (result.outcome === 'applied') {
      setSnackbar({ text: formatNewEndMessage(result.run, app.time.get()) });
      router.dismissTo(`/runs/${runId}`);
    }
  }

  const { run, machine } = record;
  return (
    <Sheet
      illustration={<MachineDoor machine={machine} runStatus={run.status} size={48} />}
      title="Set time left"
      subtitle={`${machine.name} · ${run.cycleNameSnapshot}`}
    >
      <FormProvider {...form}>
        <Card>
          <DurationFields />
        </Card>
      </FormProvider>
      <Button label="Save" onPress={() => submitDraft(saveTimeLeft)} />
      <Footnote text="Enter the time on the machine’s display. The alerts move with it." />
    </Sheet>
  );
}
