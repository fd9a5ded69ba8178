import WashingMachine from 'lucide-react-native/icons/washing-machine';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { DraftField } from '../../components/draft-field';
import { MachineDoor } from '../../components/machine-door';
import type { MachineType } from '../../domain/machine';
import type { MachineDraft } from '../../domain/machine-draft';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';
import { type Segment, SegmentedControl } from '../../ui/segmented-control';
import { SPACING } from '../../ui/theme';
import { ColorPicker } from './color-picker';

const TYPE_SEGMENTS: Segment<MachineType>[] = [
  { value: 'washer', label: 'Washer', icon: WashingMachine },
  { value: 'dryer', label: 'Dryer', icon: Wind },
];

export function MachineFields(): ReactNode {
  const { control, setFocus } = useFormContext<MachineDraft>();
  const { field: typeField } = useController({ control, name: 'machineType' });
  const { field: colorField } = useController({ control, name: 'color' });
  const machine = { machineType: typeField.value, color: colorField.value };
  return (
    <>
      <View style={styles.preview}>
        <MachineDoor machine={machine} runStatus="running" size={80} />
      </View>
      <SegmentedControl
        label="Type"
        segments={TYPE_SEGMENTS}
        value={typeField.value}
        onChange={typeField.onChange}
      />
      <Card>
        <DraftField
          name="name"
          label="Name"
          placeholder={machine.machineType === 'washer' ? 'e.g. Washer 1' : 'e.g. Dryer 1'}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('location')}
        />
        <DraftField name="location" label="Location" placeholder="Optional" returnKeyType="done" />
      </Card>
      <Section title="Colour">
        <ColorPicker value={colorField.value} onChange={colorField.onChange} />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', paddingBottom: SPACING.xs },
});
