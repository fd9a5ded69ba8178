import type { ReactNode } from 'react';

import type { DiscardGuard } from '../hooks/use-discard-guard';
import { ConfirmDialog } from '../ui/confirm-dialog';

export function DiscardDialog({ guard }: { guard: DiscardGuard }): ReactNode {
  return (
    <ConfirmDialog
      isVisible={guard.isAsking}
      title="Discard your changes?"
      message="What you entered hasn’t been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      onConfirm={guard.discardDraft}
      onCancel={guard.keepDraft}
    />
  );
}
