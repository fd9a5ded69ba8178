import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';

import { reorderPresets } from '../../actions/preset-actions';
import { getPresets } from '../../db/preset-queries';
import type { CyclePreset } from '../../domain/cycle';
import { formatDuration, formatEarlyAlert } from '../../domain/duration-format';
import { SOUNDS } from '../../domain/sound';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useErrorGuard } from '../../hooks/use-error-guard';
import { Button } from '../../ui/button';
import { NoteCard } from '../../ui/card';
import { rowStyles } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { SortableList } from '../../ui/sortable-list';
import { Text, preventLineBreaks } from '../../ui/text';
import { Touchable } from '../../ui/touchable';

interface PresetSectionProps {
  machineId: string;
  scrollRef: AnimatedRef<Animated.ScrollView>;
}

export function PresetSection({ machineId, scrollRef }: PresetSectionProps): ReactNode {
  const app = useApp();
  const guardErrors = useErrorGuard();
  const presets = useDatabaseQuery(getPresets, machineId);
  return (
    <Section title="Cycles">
      {presets.length === 0 ? (
        <NoteCard text="No cycles yet. Save the ones you use, and start them with one tap." />
      ) : (
        <SortableList
          items={presets}
          scrollRef={scrollRef}
          renderItem={(preset) => <PresetRow preset={preset} />}
          onReorder={(ids) => void guardErrors(() => reorderPresets(app, ids))}
        />
      )}
      <Button
        label="Add cycle"
        variant="tonal"
        icon={Plus}
        onPress={() => router.navigate(`/machines/${machineId}/new-cycle`)}
      />
    </Section>
  );
}

function PresetRow({ preset }: { preset: CyclePreset }): ReactNode {
  const details = [
    formatDuration(preset.durationSec),
    SOUNDS[preset.soundId].label,
    preset.earlyAlertMin > 0 && preventLineBreaks(formatEarlyAlert(preset.earlyAlertMin)),
  ].filter(Boolean);
  return (
    <Touchable
      aria-label={[`Edit ${preset.name}`, ...details].join(', ')}
      onPress={() => router.navigate(`/cycles/${preset.id}`)}
      style={rowStyles.row}
    >
      <View style={rowStyles.fill}>
        <Text variant="bodyStrong">{preset.name}</Text>
        <Text variant="secondary" color="textSecondary">
          {details.join(' · ')}
        </Text>
      </View>
    </Touchable>
  );
}
