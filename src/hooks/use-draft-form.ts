import {
  type DefaultValues,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
  useForm,
} from 'react-hook-form';

import type { DraftErrors } from '../domain/draft';
import { useApp } from './use-app';
import { useErrorGuard } from './use-error-guard';

interface DraftForm<Draft extends FieldValues> {
  form: UseFormReturn<Draft>;
  /** Calls `saveDraft` if the draft is valid. A failed write shows a message and keeps the draft. */
  submitDraft(saveDraft: (draft: Draft) => void): void;
  /** Shows an error that depends on more than the draft. The next edit clears it. */
  showError(field: FieldPath<Draft>, message: string): void;
}

/** react-hook-form, with the validation rules of the domain layer. */
export function useDraftForm<Draft extends FieldValues>(
  initialDraft: DefaultValues<Draft>,
  validateDraft: (draft: Draft) => DraftErrors<Draft>,
): DraftForm<Draft> {
  const { screenReader } = useApp();
  const guardErrors = useErrorGuard();
  const form = useForm<Draft>({
    defaultValues: initialDraft,
    resolver(draft) {
      const fieldErrors = Object.entries(validateDraft(draft))
        .filter(([, message]) => message !== undefined)
        .map(([field, message]) => [field, { type: 'validate', message }]);
      if (fieldErrors.length === 0) {
        return { values: draft, errors: {} };
      }
      return { values: {}, errors: Object.fromEntries(fieldErrors) };
    },
  });

  function announceErrors(errors: FieldErrors): void {
    const messages = Object.values(errors).map((error) => error?.message);
    screenReader.announceText(messages.join('. '));
  }

  return {
    form,
    submitDraft: (saveDraft) => void guardErrors(form.handleSubmit(saveDraft, announceErrors)),
    showError(field, message) {
      form.setError(field, { message }, { shouldFocus: true });
      screenReader.announceText(message);
    },
  };
}
