import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import TableBanner from '../Table/TableBanner';
import { formatTimeLeft } from '../Table/tableText';
import { useMatchTime } from '../Table/useMatchTime';

interface OpponentDisconnectedBannerProps {
  opponentName: string;
  forfeitsAt: string;
}

export default function OpponentDisconnectedBanner({
  opponentName,
  forfeitsAt,
}: OpponentDisconnectedBannerProps): ReactNode {
  const remainingMs = Date.parse(forfeitsAt) - useMatchTime();
  return (
    <TableBanner
      icon={WifiOff}
      color="info"
      message={`${opponentName} disconnected.`}
      detail={`Forfeits in ${formatTimeLeft(remainingMs)}`}
    />
  );
}
