import { useState, type ReactNode } from 'react';
import type {
  HistoryImport,
  ImportOptions,
} from '../../store/api/generated/imports';
import ConfirmSheet from '../Sheet/ConfirmSheet';
import type { ImportSource } from './importSource';
import PreviewSteps from './PreviewSteps';

interface ImportDraftProps {
  leagueId: string;
  source: ImportSource;
  onImported(historyImport: HistoryImport): void;
  onDiscard(): void;
}

/** Holds the commissioner's choices for one `source`, and asks before they are lost. */
export default function ImportDraft({
  onDiscard,
  ...stepsProps
}: ImportDraftProps): ReactNode {
  const [options, setOptions] = useState<ImportOptions>({});
  const [isConfirming, setIsConfirming] = useState(false);
  const hasAssignments =
    options.assignments !== undefined || options.columnRoles !== undefined;

  return (
    <>
      <PreviewSteps
        {...stepsProps}
        options={options}
        onOptionsChange={setOptions}
        onBack={hasAssignments ? () => setIsConfirming(true) : onDiscard}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Leave this import?"
        message="Nothing is saved yet. The names and columns you matched will be lost."
        confirmLabel="Leave"
        cancelLabel="Keep going"
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
