import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';

import { DraftField, EarlyAlertField } from '../../components/draft-field';
import { DurationFields } from '../../components/duration-fields';
import { SoundPicker } from '../../components/sound-picker';
import type { CycleDraft } from '../../domain/cycle-draft';
import { Card } from '../../ui/card';
import { Section } from '../../ui/section';

export function CycleFields(): ReactNode {
  const { field: soundField } = useController<CycleDraft, 'soundId'>({ name: 'soundId' });
  return (
    <>
      <Card>
        <DraftField name="name" label="Name" placeholder="e.g. Cotton 40°" returnKeyType="done" />
        <DurationFields />
        <EarlyAlertField />
      </Card>
      <Section title="Sound">
        <SoundPicker value={soundField.value} onChange={soundField.onChange} />
      </Section>
    </>
  );
}
