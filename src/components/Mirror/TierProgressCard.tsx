import {
  getMirrorTier,
  getTierProgress,
  MIRROR_TIER_THRESHOLDS,
  MIRROR_TIERS,
  type MirrorTier,
} from '@homefelt/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Crown from 'lucide-react-native/icons/crown';
import Flame from 'lucide-react-native/icons/flame';
import Gem from 'lucide-react-native/icons/gem';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Shield from 'lucide-react-native/icons/shield';
import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '../../theme/colors';
import { tierColors } from '../../theme/tierColors';
import { formatCount } from '../../utils/formatCount';
import HexMedal from '../Artwork/HexMedal';
import ProgressBar from '../Feedback/ProgressBar';
import Card from '../Layout/Card';
import AppText from '../Text/AppText';

const MEDAL_SIZE = 38;

const UNREACHED_TIER_ICONS: Record<MirrorTier, LucideIcon> = {
  Bronze: ScanFace,
  Silver: Star,
  Gold: Crown,
  Platinum: Shield,
  Diamond: Gem,
  Fire: Flame,
};

function getTierMedal(
  tier: MirrorTier,
  handsTrained: number,
): { icon: LucideIcon; color: string } {
  if (handsTrained < MIRROR_TIER_THRESHOLDS[tier]) {
    return { icon: UNREACHED_TIER_ICONS[tier], color: colors.foregroundSubtle };
  }
  const isCurrent = tier === getMirrorTier(handsTrained);
  return { icon: isCurrent ? ScanFace : Check, color: tierColors[tier] };
}

export default function TierProgressCard({
  handsTrained,
}: {
  handsTrained: number;
}): ReactNode {
  const progress = getTierProgress(handsTrained);
  return (
    <Card className="gap-2.5">
      <View className="flex-row justify-between">
        {MIRROR_TIERS.map(tier => (
          <HexMedal
            key={tier}
            size={MEDAL_SIZE}
            {...getTierMedal(tier, handsTrained)}
          />
        ))}
      </View>
      <ProgressBar
        progress={progress?.completedShare ?? 1}
        color={tierColors[getMirrorTier(handsTrained)]}
      />
      <AppText variant="caption">
        {progress
          ? `${formatCount(progress.remainingHandCount, 'more hand')} to ${progress.nextTier}`
          : 'Top tier. It still learns from every hand.'}
      </AppText>
    </Card>
  );
}
