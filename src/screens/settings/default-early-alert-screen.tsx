import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { updatePreferences } from '../../actions/settings-actions';
import { DiscardDialog } from '../../components/discard-dialog';
import { EarlyAlertField } from '../../components/draft-field';
import { getSettings } from '../../db/settings-queries';
import {
  type EarlyAlertDraft,
  toNumberText,
  validateEarlyAlertDraft,
} from '../../domain/cycle-draft';
import { parseWholeNumber } from '../../domain/draft';
import { useApp } from '../../hooks/use-app';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDiscardGuard } from '../../hooks/use-discard-guard';
import { useDraftForm } from '../../hooks/use-draft-form';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { FormScreen } from '../../ui/form-screen';
import { Footnote } from '../../ui/section';

export function DefaultEarlyAlertScreen(): ReactNode {
  const app = useApp();
  const { defaultEarlyAlertMin } = useDatabaseQuery(getSettings);
  const { form, submitDraft } = useDraftForm(
    { earlyAlertMin: toNumberText(defaultEarlyAlertMin) },
    validateEarlyAlertDraft,
  );
  const guard = useDiscardGuard(form.formState.isDirty);

  function saveDefault(draft: EarlyAlertDraft): void {
    updatePreferences(app, { defaultEarlyAlertMin: parseWholeNumber(draft.earlyAlertMin) });
    guard.allowClose();
    router.dismissTo('/settings');
  }

  return (
    <FormProvider {...form}>
      <FormScreen footer={<Button label="Save" onPress={() => submitDraft(saveDefault)} />}>
        <Card>
          <EarlyAlertField autoFocus />
        </Card>
        <Footnote text="A heads-up before a cycle ends, so that you reach the machine in time. Used for new cycles and for “Just this once”. Leave it empty for none." />
      </FormScreen>
      <DiscardDialog guard={guard} />
    </FormProvider>
  );
}
