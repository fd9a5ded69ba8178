import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import type { CyclePreset } from '../../domain/cycle';
import { formatDuration, formatSpokenDuration } from '../../domain/duration-format';
import type { Machine } from '../../domain/machine';
import { useRunActions } from '../../hooks/use-run-actions';
import { Button } from '../../ui/button';
import { preventLineBreaks } from '../../ui/text';

interface QuickStartButtonProps {
  machine: Machine;
  preset: CyclePreset | null;
  isDisabled: boolean;
}

export function QuickStartButton({
  machine,
  preset,
  isDisabled,
}: QuickStartButtonProps): ReactNode {
  const { startRun } = useRunActions();
  if (!preset) {
    return (
      <Button
        label="Choose a cycle"
        spokenLabel={`Choose a cycle for ${machine.name}`}
        variant="tonal"
        isDisabled={isDisabled}
        onPress={() => router.navigate(`/machines/${machine.id}/start`)}
      />
    );
  }
  return (
    <Button
      label={`${preset.name} · ${preventLineBreaks(formatDuration(preset.durationSec))}`}
      spokenLabel={`Start ${preset.name} on ${machine.name}, ${formatSpokenDuration(preset.durationSec)}`}
      variant="tonal"
      isDisabled={isDisabled}
      icon={Play}
      onPress={() => startRun({ machineId: machine.id, cycle: preset, presetId: preset.id })}
    />
  );
}
