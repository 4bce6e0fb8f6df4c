import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { formatCountdown } from '../../utils/formatTime';
import TableBanner from '../Table/TableBanner';
import { useMatchTime } from '../Table/useMatchTime';

export default function OpponentDisconnectedBanner({
  forfeitsAt,
}: {
  forfeitsAt: string;
}): ReactNode {
  const remainingMs = Date.parse(forfeitsAt) - useMatchTime();
  return (
    <TableBanner
      icon={WifiOff}
      color="info"
      message="Opponent offline."
      detail={`Forfeits in ${formatCountdown(remainingMs)}`}
    />
  );
}
