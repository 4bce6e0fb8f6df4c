import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/api/apiError';
import type { OpenReport } from '../../store/api/generated/reports';
import { useUpholdReportMutation } from '../../store/api/reportEndpoints';
import { showErrorToast, showSuccessToast } from '../../utils/toasts';
import ConfirmSheet from '../Sheet/ConfirmSheet';
import { REPORT_TARGET_LABELS } from './reportTargetLabels';

interface UpholdReportSheetProps {
  report: OpenReport;
  isOpen: boolean;
  onClose(): void;
}

export default function UpholdReportSheet({
  report,
  isOpen,
  onClose,
}: UpholdReportSheetProps): ReactNode {
  const [upholdReport, { isLoading }] = useUpholdReportMutation();
  const { confirmLabel, consequence } =
    REPORT_TARGET_LABELS[report.target.kind];

  // The refusal is a toast: a report that another admin has handled leaves the queue, which unmounts this sheet.
  const handleConfirm = async (): Promise<void> => {
    const { error } = await upholdReport({ reportId: report.id });
    if (error) {
      showErrorToast(getErrorMessage(error));
      return;
    }
    onClose();
    showSuccessToast(
      `Done. ${report.reportedPlayer.displayName} has been told.`,
    );
  };

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={`${confirmLabel}?`}
      message={consequence}
      confirmLabel={confirmLabel}
      requiresConnection
      isSubmitting={isLoading}
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
