import { useState, type ReactNode } from 'react';
import type { ReportTarget } from '../../store/api/generated/reports';
import ReportFormSheet from './ReportFormSheet';

interface ReportSheetProps {
  /** Null closes the sheet. */
  target: ReportTarget | null;
  onClose(): void;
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
