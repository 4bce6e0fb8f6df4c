import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/api/apiError';
import ConfirmSheet from './ConfirmSheet';

interface MutationConfirmSheetProps {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  /** The state that the mutation's hook returns. */
  mutation: { isLoading: boolean; error?: unknown; reset(): void };
  runMutation(): Promise<{ error?: unknown }>;
  onSuccess(): void;
  onClose(): void;
}

/** A `ConfirmSheet` that shows its mutation's progress and refusal, and closes on success. */
export default function MutationConfirmSheet({
  mutation,
  runMutation,
  onSuccess,
  onClose,
  ...sheetProps
}: MutationConfirmSheetProps): ReactNode {
  const handleClose = (): void => {
    mutation.reset();
    onClose();
  };

  const handleConfirm = async (): Promise<void> => {
    const { error } = await runMutation();
    if (!error) {
      handleClose();
      onSuccess();
    }
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      isSubmitting={mutation.isLoading}
      error={mutation.error ? getErrorMessage(mutation.error) : undefined}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
