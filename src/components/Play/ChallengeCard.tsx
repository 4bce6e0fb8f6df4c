import Ban from 'lucide-react-native/icons/ban';
import Hand from 'lucide-react-native/icons/hand';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Swords from 'lucide-react-native/icons/swords';
import type { ReactNode } from 'react';
import type { Challenge } from '../../store/api/generated/challenges';
import { colors } from '../../theme/colors';
import HexMedal from '../Artwork/HexMedal';
import Card from '../Layout/Card';
import ChallengeCountdown from './ChallengeCountdown';
import Contender from './Contender';
import { toUserPlayer } from './matchPlayers';

const STATUS_MEDALS = {
  accepted: { icon: Swords, color: colors.profit },
  declined: { icon: Hand, color: colors.loss },
  cancelled: { icon: Ban, color: colors.foregroundMuted },
  expired: { icon: Hourglass, color: colors.highlight },
};

interface ChallengeCardProps {
  challenge: Challenge;
  canOpenProfiles: boolean;
}

/** Both players, with the time left or the challenge's final status between them. */
export default function ChallengeCard({
  challenge,
  canOpenProfiles,
}: ChallengeCardProps): ReactNode {
  return (
    <Card
      variant="hero"
      isPadded={false}
      className="flex-row items-center gap-2 px-3 pb-4 pt-1"
    >
      <Contender
        player={toUserPlayer(challenge.challenger)}
        canOpenProfile={canOpenProfiles}
      />
      {challenge.status === 'pending' ? (
        <ChallengeCountdown expiresAt={challenge.expiresAt} />
      ) : (
        <HexMedal {...STATUS_MEDALS[challenge.status]} size={72} />
      )}
      <Contender
        player={toUserPlayer(challenge.opponent)}
        canOpenProfile={canOpenProfiles}
      />
    </Card>
  );
}
