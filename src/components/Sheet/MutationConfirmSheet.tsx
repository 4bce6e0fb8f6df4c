import { useRef, useState, type ComponentProps, type ReactNode } from 'react';
import { getErrorMessage } from '../../store/api/apiError';
import { showErrorToast } from '../../utils/toasts';
import ConfirmSheet from './ConfirmSheet';

interface MutationConfirmSheetProps extends Omit<
  ComponentProps<typeof ConfirmSheet>,
  'requiresConnection' | 'isSubmitting' | 'error' | 'onConfirm'
> {
  runMutation(): Promise<{ error?: unknown }>;
  onSuccess(): void;
}

/** A `ConfirmSheet` that runs a mutation, shows its progress and refusal, and closes on success. */
export default function MutationConfirmSheet({
  runMutation,
  onSuccess,
  onClose,
  ...sheetProps
}: MutationConfirmSheetProps): ReactNode {
  const [isSubmitting, setIsSubmitting] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  const wasDismissedRef = useRef(false);

  const handleClose = (): void => {
    wasDismissedRef.current = true;
    setErrorMessage(undefined);
    onClose();
  };

  const handleConfirm = async (): Promise<void> => {
    wasDismissedRef.current = false;
    setErrorMessage(undefined);
    setIsSubmitting(true);
    const { error } = await runMutation();
    setIsSubmitting(false);
    if (!error) {
      onClose();
      onSuccess();
    } else if (wasDismissedRef.current) {
      showErrorToast(getErrorMessage(error));
    } else {
      setErrorMessage(getErrorMessage(error));
    }
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      requiresConnection
      isSubmitting={isSubmitting}
      error={errorMessage}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
