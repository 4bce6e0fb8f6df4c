import type { BotStyleId } from '@homefelt/domain';
import type { LucideIcon } from 'lucide-react-native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import Dices from 'lucide-react-native/icons/dices';
import Flame from 'lucide-react-native/icons/flame';
import Mountain from 'lucide-react-native/icons/mountain';
import Phone from 'lucide-react-native/icons/phone';
import { colors } from '../../theme/colors';
import type { ThemeColor } from '../../theme/themeColor';

export const BOT_MEDALS: Record<
  BotStyleId,
  { icon: LucideIcon; color: ThemeColor }
> = {
  rock: { icon: Mountain, color: colors.info },
  station: { icon: Phone, color: colors.profit },
  shark: { icon: Crosshair, color: colors.brandText },
  gambler: { icon: Dices, color: colors.highlight },
  maniac: { icon: Flame, color: colors.loss },
};
