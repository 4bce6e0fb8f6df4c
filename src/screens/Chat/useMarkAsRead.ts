import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsForeground } from '../../hooks/useIsForeground';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMarkMessageReadMutation } from '../../store/api/chatEndpoints';

/** Reports the newest saved message as read while the chat is on screen. */
export function useMarkAsRead(leagueId: string, messageId?: string): void {
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  // The request's progress must not re-render the chat.
  const [markMessageRead] = useMarkMessageReadMutation({
    selectFromResult: () => ({}),
  });
  const canReport = isFocused && isForeground && !isOffline;

  useEffect(() => {
    if (messageId !== undefined && canReport) {
      markMessageRead({ leagueId, messageId });
    }
  }, [leagueId, messageId, canReport, markMessageRead]);
}
