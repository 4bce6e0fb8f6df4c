import { useAccount } from '../../hooks/useAccount';
import type { TablePlayer } from '../Table/tablePlayer';

export function useViewerPlayer(): TablePlayer {
  const { id, profile } = useAccount();
  return { kind: 'user', name: profile.displayName, userId: id };
}
