import { MAX_REPORT_NOTE_LENGTH } from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import type { ReportTarget } from '../../store/api/generated/reports';
import { useCreateReportMutation } from '../../store/api/reportEndpoints';
import { createTextFieldSchema } from '../../utils/createTextFieldSchema';
import { showSuccessToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import FormTextField from '../Input/FormTextField';
import OptionRow from '../Input/OptionRow';
import ListGroup from '../Layout/ListGroup';
import Sheet from '../Sheet/Sheet';
import ErrorText from '../Text/ErrorText';
import { REPORT_REASON_LABELS, REPORT_REASONS } from './reportReasons';

const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason.'),
  note: createTextFieldSchema({ maxLength: MAX_REPORT_NOTE_LENGTH }),
});

interface ReportSheetProps {
  /** Null closes the sheet. */
  target: ReportTarget | null;
  onClose(): void;
}

interface ReportFormSheetProps extends ReportSheetProps {
  target: ReportTarget;
  isOpen: boolean;
}

function ReportFormSheet({
  target,
  isOpen,
  onClose,
}: ReportFormSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const [createReport, { isLoading, error }] = useCreateReportMutation();
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });

  const handleSend = form.handleSubmit(async values => {
    const result = await createReport({
      createReportRequest: { target, ...values },
    });
    if (!result.error) {
      onClose();
      form.reset();
      showSuccessToast('Report sent. Thanks for telling us.');
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      title={`Report this ${target.kind}`}
      subtitle="Only moderators see who reported it."
      onClose={onClose}
    >
      <Controller
        control={form.control}
        name="reason"
        render={({ field, fieldState }) => (
          <>
            <ListGroup role="radiogroup" aria-label="Reason">
              {REPORT_REASONS.map(reason => (
                <OptionRow
                  key={reason}
                  title={REPORT_REASON_LABELS[reason]}
                  isSelected={reason === field.value}
                  onPress={() => field.onChange(reason)}
                />
              ))}
            </ListGroup>
            <ErrorText message={fieldState.error?.message} />
          </>
        )}
      />
      <FormTextField
        control={form.control}
        name="note"
        label="Details (optional)"
        isLabelHidden
        placeholder="Details (optional)"
        enterKeyHint="done"
      />
      <ErrorText message={error ? getErrorMessage(error) : undefined} />
      <ConnectionHint action="Reporting" />
      <ActionButton
        label="Send report"
        isDisabled={isOffline}
        isSubmitting={isLoading}
        onPress={handleSend}
      />
    </Sheet>
  );
}

/** Keeps the draft of a closed report until a different target is reported. */
export default function ReportSheet({
  target,
  onClose,
}: ReportSheetProps): ReactNode {
  const [draftTarget, setDraftTarget] = useState(target);
  if (target !== null && target.id !== draftTarget?.id) {
    setDraftTarget(target);
  }

  return (
    draftTarget && (
      <ReportFormSheet
        key={draftTarget.id}
        target={draftTarget}
        isOpen={target !== null}
        onClose={onClose}
      />
    )
  );
}
