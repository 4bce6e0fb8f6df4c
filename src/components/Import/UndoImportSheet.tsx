import type { ReactNode } from 'react';
import type { HistoryImport } from '../../store/api/generated/imports';
import { useUndoImportMutation } from '../../store/api/importEndpoints';
import { formatCount } from '../../utils/formatCount';
import { showSuccessToast } from '../../utils/toasts';
import MutationConfirmSheet from '../Sheet/MutationConfirmSheet';

interface UndoImportSheetProps {
  leagueId: string;
  historyImport: HistoryImport;
  isOpen: boolean;
  onClose(): void;
  onUndone?(): void;
}

export default function UndoImportSheet({
  leagueId,
  historyImport,
  isOpen,
  onClose,
  onUndone,
}: UndoImportSheetProps): ReactNode {
  const [undoImport] = useUndoImportMutation();
  const sessions = formatCount(historyImport.sessionCount, 'session');

  const handleSuccess = (): void => {
    showSuccessToast('Import undone');
    onUndone?.();
  };

  return (
    <MutationConfirmSheet
      isOpen={isOpen}
      title="Undo this import?"
      message={`This takes ${sessions} out of the standings and everyone’s stats. Its new guests are removed too, unless they’ve played since.`}
      confirmLabel={`Remove ${sessions}`}
      cancelLabel="Keep the import"
      runMutation={() => undoImport({ leagueId, importId: historyImport.id })}
      onSuccess={handleSuccess}
      onClose={onClose}
    />
  );
}
