import type { Currency } from '@homefelt/domain';
import Fish from 'lucide-react-native/icons/fish';
import type { ReactNode } from 'react';
import { useAccount } from '../../hooks/useAccount';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type {
  FishOfTheMonth,
  LeaguePlayer,
} from '../../store/api/generated/leagues';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import ListRow from '../Layout/ListRow';
import PlayerName from '../Player/PlayerName';
import AppText from '../Text/AppText';
import NetText from '../Text/NetText';
import { useOpenProfile } from './leaguePlayers';

interface FishRowsProps {
  fish: FishOfTheMonth;
  /** Names the month. */
  caption: string;
  currency: Currency;
}

function FishPlayerRow({
  fish,
  caption,
  currency,
  player,
}: FishRowsProps & { player: LeaguePlayer }): ReactNode {
  const account = useAccount();
  const openProfile = useOpenProfile(player);
  const hasLargeText = useHasLargeText();
  return (
    <ListRow
      icon={hasLargeText ? undefined : Fish}
      iconColor="info"
      title={
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
          color="info"
        >
          {caption}
        </AppText>
      }
      subtitle={
        <PlayerName
          name={player.displayName}
          isVerified={player.verified}
          isViewer={player.userId === account.id}
        />
      }
      right={<NetText net={fish.net} currency={currency} />}
      className="py-1"
      onPress={openProfile}
    />
  );
}

/** One month's outcome: a row for each tied player, or one that says nobody qualified. */
export default function FishRows(props: FishRowsProps): ReactNode {
  const { fish, caption } = props;
  const hasLargeText = useHasLargeText();
  if (fish.players.length > 0) {
    return fish.players.map(player => (
      <FishPlayerRow key={player.membershipId} player={player} {...props} />
    ));
  }
  return (
    <ListRow
      icon={hasLargeText ? undefined : Fish}
      iconColor="foregroundMuted"
      title={
        <AppText
          variant="caption"
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {caption}
        </AppText>
      }
      subtitle={<AppText weight="bold">Nobody qualified</AppText>}
      className="py-1"
    />
  );
}
