import ScanFace from 'lucide-react-native/icons/scan-face';
import type {
  LiveMatch,
  PlayerSummary,
} from '../../store/api/generated/matches';
import { colors } from '../../theme/colors';
import type { TablePlayer } from '../Table/tablePlayer';

export function toUserPlayer({ id, displayName }: PlayerSummary): TablePlayer {
  return { kind: 'user', name: displayName, userId: id };
}

export function getLiveOpponent({ kind, opponent }: LiveMatch): TablePlayer {
  if (kind === 'challenge') {
    return toUserPlayer(opponent);
  }
  return {
    kind: 'bot',
    name: `${opponent.displayName}’s mirror`,
    icon: ScanFace,
    color: colors.highlight,
  };
}
