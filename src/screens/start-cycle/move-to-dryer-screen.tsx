import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { CycleChooser } from './cycle-chooser';
import { MachineDoor } from '../../components/machine-door';
import { getFreeDryers } from '../../db/dashboard-queries';
import type { Database } from '../../db/database';
import { getRunWithMachine } from '../../db/run-queries';
import type { Machine } from '../../domain/machine';
import { useRouteRecord } from '../../hooks/use-route-record';
import { Chip, ChipRow } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';

interface MoveOptions {
  washer: Machine;
  dryers: Machine[];
  defaultDryer: Machine;
}

/** Returns undefined unless `runId` is a finished wash and a dryer is free. */
function getMoveOptions(database: Database, runId: string): MoveOptions | undefined {
  const wash = getRunWithMachine(database, runId);
  if (wash?.run.status !== 'finished' || wash.machine.machineType !== 'washer') {
    return undefined;
  }
  const dryers = getFreeDryers(database);
  const defaultDryer =
    dryers.find(({ location }) => location === wash.machine.location) ?? dryers[0];
  return defaultDryer && { washer: wash.machine, dryers, defaultDryer };
}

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
