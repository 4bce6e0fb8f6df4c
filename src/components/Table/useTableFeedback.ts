import { useEffect } from 'react';
import { useServices } from '../../services/ServicesContext';
import { useAnnouncement } from './useAnnouncement';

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
