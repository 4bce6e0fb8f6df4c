import { useEffect } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/ServicesContext';

interface TableFeedbackState {
  status: string;
  isViewerTurn: boolean;
  hasViewerWonHand: boolean;
}

/** Reports the table's changes through haptics and the screen reader. */
export function useTableFeedback({
  status,
  isViewerTurn,
  hasViewerWonHand,
}: TableFeedbackState): void {
  const { haptics } = useServices();

  useAnnouncement(
    [status, isViewerTurn && 'Your turn'].filter(Boolean).join('. '),
  );

  useEffect(() => {
    if (isViewerTurn) {
      haptics.trigger('impact');
    }
  }, [haptics, isViewerTurn]);

  useEffect(() => {
    if (hasViewerWonHand) {
      haptics.trigger('success');
    }
  }, [haptics, hasViewerWonHand]);
}
