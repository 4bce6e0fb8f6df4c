import type { ReactNode } from 'react';
import { getErrorMessage } from '../../store/api/apiError';
import type { HistoryImport } from '../../store/api/generated/imports';
import { useUndoImportMutation } from '../../store/api/importEndpoints';
import { formatCount } from '../../utils/formatCount';
import { showSuccessToast } from '../../utils/toasts';
import ConfirmSheet from '../Sheet/ConfirmSheet';

interface UndoImportSheetProps {
  leagueId: string;
  /** The sheet is open while this is not null. */
  historyImport: HistoryImport | null;
  onClose(): void;
  onUndone?(): void;
}

export default function UndoImportSheet({
  leagueId,
  historyImport,
  onClose,
  onUndone,
}: UndoImportSheetProps): ReactNode {
  const [undoImport, { isLoading, error, reset }] = useUndoImportMutation();
  const sessions = formatCount(historyImport?.sessionCount ?? 0, 'session');

  const handleClose = (): void => {
    reset();
    onClose();
  };

  const handleConfirm = async (): Promise<void> => {
    if (historyImport === null) {
      return;
    }
    const reply = await undoImport({ leagueId, importId: historyImport.id });
    if (!reply.error) {
      showSuccessToast('Import undone');
      onClose();
      onUndone?.();
    }
  };

  return (
    <ConfirmSheet
      isOpen={historyImport !== null}
      title="Undo this import?"
      message={`This takes ${sessions} out of the standings and everyone’s stats. Guests it added go too, unless they’ve played since.`}
      confirmLabel={`Remove ${sessions}`}
      cancelLabel="Keep the import"
      isSubmitting={isLoading}
      error={error ? getErrorMessage(error) : undefined}
      onConfirm={handleConfirm}
      onClose={handleClose}
    />
  );
}
