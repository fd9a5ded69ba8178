import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { DurationFields } from '../../components/duration-fields';
import { MachineDoor } from '../../components/machine-door';
import { getOpenRunWithMachine } from '../../db/run-queries';
import { type DurationDraft, toDurationSec, validateTimeLeftDraft } from '../../domain/cycle-draft';
import { getEndMs } from '../../domain/run';
import { formatTimeAndDay } from '../../domain/time-format';
import { useDraftForm } from '../../hooks/use-draft-form';
import { useRouteRecord } from '../../hooks/use-route-record';
import { useRunActions } from '../../hooks/use-run-actions';
import { useMinuteTime } from '../../hooks/use-time';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Footnote } from '../../ui/section';
import { Sheet } from '../../ui/sheet';

export function TimeLeftScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  const { setTimeLeft } = useRunActions();
  const time = useMinuteTime();
  const record = useRouteRecord(getOpenRunWithMachine, runId);
  // Blank, not the current time left: typing "55" must not keep a prefilled hour.
  const { form, submitDraft } = useDraftForm({ hours: '', minutes: '' }, validateTimeLeftDraft);
  if (!record) {
    return null;
  }

  function saveTimeLeft(draft: DurationDraft): void {
    setTimeLeft(runId, toDurationSec(draft), () => router.dismissTo(`/runs/${runId}`));
  }

  const { run, machine } = record;
  const endVerb = run.status === 'running' ? 'ends' : 'ended';
  return (
    <Sheet
      illustration={<MachineDoor machine={machine} runStatus={run.status} size={48} />}
      title="Set time left"
      subtitle={`${machine.name} · ${endVerb} ${formatTimeAndDay(getEndMs(run), time)}`}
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
