import type { LucideIcon } from 'lucide-react-native';
import Award from 'lucide-react-native/icons/award';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Compass from 'lucide-react-native/icons/compass';
import Crown from 'lucide-react-native/icons/crown';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Flame from 'lucide-react-native/icons/flame';
import Gem from 'lucide-react-native/icons/gem';
import Route from 'lucide-react-native/icons/route';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Swords from 'lucide-react-native/icons/swords';
import Timer from 'lucide-react-native/icons/timer';
import UtensilsCrossed from 'lucide-react-native/icons/utensils-crossed';
import type { BadgeCode } from '../../store/api/generated/profiles';
import type { ThemeColor } from '../../theme/themeColor';
import { tierColors } from '../../theme/tierColors';

interface BadgeArtwork {
  icon: LucideIcon;
  color: ThemeColor;
}

/** Names and rules come from the server's badge table. */
const BADGE_ARTWORK: Record<BadgeCode, BadgeArtwork> = {
  feltMileage: { icon: Route, color: 'highlight' },
  theHaul: { icon: Gem, color: 'info' },
  firstDinner: { icon: Drumstick, color: 'profit' },
  heater: { icon: Flame, color: 'loss' },
  seasonChampion: { icon: Crown, color: 'highlight' },
  theRegular: { icon: CalendarCheck, color: 'brandText' },
  bigAppetite: { icon: UtensilsCrossed, color: 'profit' },
  roadGambler: { icon: Compass, color: 'info' },
  firstKnockout: { icon: Swords, color: 'brandText' },
  suddenDeath: { icon: Timer, color: 'loss' },
  silverMirror: { icon: ScanFace, color: tierColors.Silver },
  goldMirror: { icon: ScanFace, color: tierColors.Gold },
  platinumMirror: { icon: ScanFace, color: tierColors.Platinum },
  diamondMirror: { icon: ScanFace, color: tierColors.Diamond },
  fireMirror: { icon: ScanFace, color: tierColors.Fire },
};

const DEFAULT_ARTWORK: BadgeArtwork = { icon: Award, color: 'highlight' };

export function getBadgeArtwork(code: BadgeCode): BadgeArtwork {
  // The server may know a badge that this version of the app does not.
  return BADGE_ARTWORK[code] ?? DEFAULT_ARTWORK;
}
