import { MAX_REJECTION_REASON_LENGTH } from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import type { PendingVerification } from '../../store/api/generated/verification';
import { useRejectVerificationMutation } from '../../store/api/verificationEndpoints';
import { createTextFieldSchema } from '../../utils/createTextFieldSchema';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import FormTextField from '../Input/FormTextField';
import Sheet from '../Sheet/Sheet';
import SheetFooter from '../Sheet/SheetFooter';

const rejectionFormSchema = z.object({
  reason: createTextFieldSchema({ maxLength: MAX_REJECTION_REASON_LENGTH }),
});

interface RejectVerificationSheetProps {
  player: PendingVerification['player'];
  isOpen: boolean;
  onClose(): void;
}

export default function RejectVerificationSheet({
  player,
  isOpen,
  onClose,
}: RejectVerificationSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const [rejectVerification, { isLoading }] = useRejectVerificationMutation();
  const form = useForm({
    resolver: zodResolver(rejectionFormSchema),
    defaultValues: { reason: '' },
  });

  const handleConfirm = form.handleSubmit(async verificationRejection => {
    const { error } = await rejectVerification({
      userId: player.id,
      verificationRejection,
    });
    if (error) {
      showErrorToast(getErrorMessage(error));
      return;
    }
    onClose();
    showSuccessToast('Request rejected');
  });

  return (
    <Sheet
      isOpen={isOpen}
      title={`Reject ${player.displayName}?`}
      subtitle="They see the reason and can ask again."
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason (optional)"
        placeholder="What was missing?"
        enterKeyHint="done"
      />
      <SheetFooter>
        <ConnectionHint action="Reviewing" />
        <ActionButton
          label="Reject request"
          variant="destructive"
          isDisabled={isOffline}
          isSubmitting={isLoading}
          onPress={handleConfirm}
        />
      </SheetFooter>
    </Sheet>
  );
}
