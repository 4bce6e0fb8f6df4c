import Coins from 'lucide-react-native/icons/coins';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

/** `ListRow` props for each entry type. */
export const ENTRY_ICONS = {
  buyin: { icon: Coins, iconColor: 'brandText' },
  rebuy: { icon: RefreshCw, iconColor: 'info' },
  cashout: { icon: HandCoins, iconColor: 'profit' },
} as const;
