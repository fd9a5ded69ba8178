import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactNode, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { EarlyAlertField } from '../../components/draft-field';
import { getPresets, getSharedPresets } from '../../db/preset-queries';
import type { Cycle, CyclePreset } from '../../domain/cycle';
import {
  toNumberText,
  validateEarlyAlert,
  validateEarlyAlertDraft,
} from '../../domain/cycle-draft';
import { parseWholeNumber } from '../../domain/draft';
import type { Machine } from '../../domain/machine';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDraftForm } from '../../hooks/use-draft-form';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Footnote, SectionTitle } from '../../ui/section';
import { NoPresetsCard } from './no-presets-card';
import { PresetButton } from './preset-button';

interface PresetChooserProps {
  machine: Machine;
  onStart(cycle: Cycle, presetId: string): void;
  onOneOff(): void;
}

export function PresetChooser({ machine, onStart, onOneOff }: PresetChooserProps): ReactNode {
  const ownPresets = useDatabaseQuery(getPresets, machine.id);
  const sharedPresets = useDatabaseQuery(getSharedPresets, machine);
  const firstPreset = ownPresets[0] ?? sharedPresets[0]?.preset;

  const [isAdjusting, setIsAdjusting] = useState(false);
  const { form, showError } = useDraftForm(
    { earlyAlertMin: toNumberText(firstPreset?.earlyAlertMin ?? 0) },
    validateEarlyAlertDraft,
  );
  const earlyAlertText = useWatch({ control: form.control, name: 'earlyAlertMin' });

  function getEarlyAlertMin(preset: CyclePreset): number {
    return isAdjusting ? parseWholeNumber(earlyAlertText) : preset.earlyAlertMin;
  }

  function startPreset(preset: CyclePreset): void {
    const error = isAdjusting ? validateEarlyAlert(earlyAlertText, preset.durationSec) : undefined;
    if (error === undefined) {
      onStart({ ...preset, earlyAlertMin: getEarlyAlertMin(preset) }, preset.id);
    } else {
      showError('earlyAlertMin', error);
    }
  }

  function renderPreset(preset: CyclePreset, machineName?: string): ReactNode {
    return (
      <PresetButton
        key={preset.id}
        cycle={{ ...preset, earlyAlertMin: getEarlyAlertMin(preset) }}
        machineName={machineName}
        onPress={() => startPreset(preset)}
      />
    );
  }

  return (
    <FormProvider {...form}>
      {isAdjusting && (
        <>
          <Card>
            <EarlyAlertField autoFocus />
          </Card>
          <Footnote text="For this load only. Now tap a cycle to start it." />
        </>
      )}
      {ownPresets.length === 0 && (
        <NoPresetsCard machineId={machine.id} hasAlternatives={sharedPresets.length > 0} />
      )}
      {ownPresets.map((preset) => renderPreset(preset))}
      {sharedPresets.length > 0 && (
        <SectionTitle title={`From your other ${machine.machineType}s`} />
      )}
      {sharedPresets.map(({ preset, machineName }) => renderPreset(preset, machineName))}
      <ButtonRow>
        <Button label="Just this once" variant="tonal" icon={Timer} onPress={onOneOff} />
        {firstPreset && !isAdjusting && (
          <Button
            label="Adjust"
            variant="tonal"
            icon={BellRing}
            onPress={() => setIsAdjusting(true)}
          />
        )}
      </ButtonRow>
    </FormProvider>
  );
}
