import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMarkMessageReadMutation } from '../../store/api/chatEndpoints';

/** Reports the newest saved message as read while the chat is on screen. */
export function useMarkAsRead(leagueId: string, messageId?: string): void {
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const [markMessageRead] = useMarkMessageReadMutation();

  useEffect(() => {
    if (messageId !== undefined && isFocused && !isOffline) {
      markMessageRead({ leagueId, messageId });
    }
  }, [leagueId, messageId, isFocused, isOffline, markMessageRead]);
}
