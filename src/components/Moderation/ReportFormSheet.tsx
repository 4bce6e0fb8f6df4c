import { MAX_REPORT_NOTE_LENGTH } from '@homefelt/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import Flag from 'lucide-react-native/icons/flag';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useRef, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage } from '../../store/api/apiError';
import type {
  ReportReason,
  ReportTarget,
} from '../../store/api/generated/reports';
import { useCreateReportMutation } from '../../store/api/reportEndpoints';
import { createTextFieldSchema } from '../../utils/createTextFieldSchema';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import ActionButton from '../Button/ActionButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import FormTextField from '../Input/FormTextField';
import PickerField from '../Input/PickerField';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';
import Sheet from '../Sheet/Sheet';
import SheetFooter from '../Sheet/SheetFooter';
import ErrorText from '../Text/ErrorText';
import {
  REPORT_REASON_ICONS,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
} from './reportReasons';

/** In a shorter window, fields with labels do not fit above the keyboard. */
const MIN_LABELLED_WINDOW_HEIGHT = 700;

const reportFormSchema = z
  .object({
    reason: z.enum(REPORT_REASONS),
    note: createTextFieldSchema({ maxLength: MAX_REPORT_NOTE_LENGTH }),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    message: 'Say what happened.',
  });

interface ReportFormSheetProps {
  target: ReportTarget;
  isOpen: boolean;
  onClose(): void;
}

/** Asks for the reason, then for details. Both together would not fit above the keyboard. */
export default function ReportFormSheet({
  target,
  isOpen,
  onClose,
}: ReportFormSheetProps): ReactNode {
  const isOffline = useIsOffline();
  const hasLabels = useWindowDimensions().height >= MIN_LABELLED_WINDOW_HEIGHT;
  const [isChoosingReason, setIsChoosingReason] = useState(true);
  const wasDismissedRef = useRef(false);
  const [createReport, { isLoading, error }] = useCreateReportMutation();
  const form = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { note: '' },
  });
  const noteLabel =
    form.getValues('reason') === 'other' ? 'Details' : 'Details (optional)';

  const handleReasonSelect = (reason: ReportReason): void => {
    form.setValue('reason', reason);
    form.clearErrors();
    setIsChoosingReason(false);
  };

  const handleDismiss = (): void => {
    wasDismissedRef.current = true;
    onClose();
  };

  const handleSend = form.handleSubmit(async values => {
    wasDismissedRef.current = false;
    const result = await createReport({
      createReportRequest: { target, ...values },
    });
    if (!result.error) {
      onClose();
      form.reset();
      setIsChoosingReason(true);
      showSuccessToast('Report sent. Thanks for telling us.');
    } else if (wasDismissedRef.current) {
      showErrorToast(getErrorMessage(result.error));
    }
  });

  return (
    <Sheet
      isOpen={isOpen}
      title={`Report this ${target.kind}`}
      subtitle={
        isChoosingReason ? 'Only moderators see who sent a report.' : undefined
      }
      onClose={handleDismiss}
    >
      {isChoosingReason ? (
        <ListGroup>
          {REPORT_REASONS.map(reason => (
            <ListRow
              key={reason}
              icon={REPORT_REASON_ICONS[reason]}
              title={REPORT_REASON_LABELS[reason]}
              onPress={() => handleReasonSelect(reason)}
            />
          ))}
        </ListGroup>
      ) : (
        <>
          <PickerField
            label="Reason"
            isLabelHidden={!hasLabels}
            icon={Flag}
            text={REPORT_REASON_LABELS[form.getValues('reason')]}
            isDisabled={isLoading}
            onPress={() => setIsChoosingReason(true)}
          />
          <FormTextField
            control={form.control}
            name="note"
            label={noteLabel}
            isLabelHidden={!hasLabels}
            icon={MessageSquareText}
            placeholder={hasLabels ? 'What happened?' : noteLabel}
            enterKeyHint="done"
          />
          <SheetFooter>
            <ErrorText
              message={error ? getErrorMessage(error) : undefined}
              className="text-center"
            />
            <ConnectionHint action="Reporting" />
            <ActionButton
              label="Send report"
              isDisabled={isOffline}
              isSubmitting={isLoading}
              onPress={handleSend}
            />
          </SheetFooter>
        </>
      )}
    </Sheet>
  );
}
