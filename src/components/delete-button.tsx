import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { useErrorGuard } from '../hooks/use-error-guard';
import { Button } from '../ui/button';
import { ConfirmDialog } from '../ui/confirm-dialog';

interface DeleteButtonProps {
  label: string;
  recordName: string;
  /** Says which related records are deleted and which are kept. */
  consequence: string;
  isDisabled?: boolean;
  onDelete(): void;
}

/** Deletes a record that has no Undo, after a confirmation. */
export function DeleteButton(props: DeleteButtonProps): ReactNode {
  const { label, recordName, consequence, isDisabled, onDelete } = props;
  const guardErrors = useErrorGuard();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmDelete(): void {
    setIsConfirming(false);
    void guardErrors(onDelete);
  }

  return (
    <>
      <Button
        label={label}
        variant="dangerText"
        icon={Trash}
        isDisabled={isDisabled}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={`Delete ${recordName}?`}
        message={consequence}
        confirmLabel="Delete"
        cancelLabel="Cancel"
        onConfirm={confirmDelete}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
