import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { EarlyAlertField } from '../../components/draft-field';
import { DurationFields } from '../../components/duration-fields';
import { getSettings } from '../../db/settings-queries';
import type { Cycle } from '../../domain/cycle';
import { createCycleDraft, toCycle, validateCycleDraft } from '../../domain/cycle-draft';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDraftForm } from '../../hooks/use-draft-form';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Footnote } from '../../ui/section';

const ONE_OFF_CYCLE_NAME = 'One-off cycle';

interface OneOffFormProps {
  onStart(cycle: Cycle): void;
  onBack(): void;
}

export function OneOffForm({ onStart, onBack }: OneOffFormProps): ReactNode {
  const settings = useDatabaseQuery(getSettings);
  const { form, submitDraft } = useDraftForm(
    { ...createCycleDraft(settings), name: ONE_OFF_CYCLE_NAME },
    validateCycleDraft,
  );
  return (
    <FormProvider {...form}>
      <Card>
        <DurationFields />
      </Card>
      {/* Start is next to the duration, so that it stays above the keyboard on a small phone. */}
      <ButtonRow>
        <Button label="Saved cycles" variant="tonal" onPress={onBack} />
        <Button
          label="Start"
          icon={Play}
          onPress={() => submitDraft((draft) => onStart(toCycle(draft)))}
        />
      </ButtonRow>
      <Card>
        <EarlyAlertField />
      </Card>
      <Footnote text="Enter the time on the machine’s display. It isn’t saved as a cycle." />
    </FormProvider>
  );
}
