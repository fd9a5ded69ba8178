import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MachineDoor } from '../../components/machine-door';
import { getMoveOptions } from '../../db/dashboard-queries';
import { useRouteRecord } from '../../hooks/use-route-record';
import { Chip, ChipRow } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';
import { CycleChooser } from './cycle-chooser';

export function MoveToDryerScreen(): ReactNode {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  // A start unloads the wash, which closes the sheet.
  const options = useRouteRecord(getMoveOptions, runId);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  if (!options) {
    return null;
  }

  const { washer, dryers, defaultDryer } = options;
  const dryer = dryers.find(({ id }) => id === selectedId) ?? defaultDryer;
  return (
    <Sheet
      illustration={<MachineDoor machine={dryer} size={48} />}
      title="Move to dryer"
      subtitle={`From ${washer.name} to ${dryer.name}`}
    >
      {dryers.length > 1 && (
        <ChipRow label="Dryer">
          {dryers.map(({ id, name, color }) => (
            <Chip
              key={id}
              label={name}
              dotColor={color}
              isSelected={id === dryer.id}
              onPress={() => setSelectedId(id)}
            />
          ))}
        </ChipRow>
      )}
      <CycleChooser machine={dryer} washerRunId={runId} />
    </Sheet>
  );
}
