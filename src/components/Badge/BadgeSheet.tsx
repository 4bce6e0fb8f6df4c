import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { PlayerBadge } from '../../store/api/generated/profiles';
import { formatDay } from '../../utils/formatTime';
import ActionButton from '../Button/ActionButton';
import Sheet from '../Sheet/Sheet';
import SheetFooter from '../Sheet/SheetFooter';
import Pill from '../Text/Pill';
import BadgeBurst from './BadgeBurst';
import BadgeCaption from './BadgeCaption';
import BadgeMedal from './BadgeMedal';
import BadgeProgress from './BadgeProgress';

interface BadgeSheetProps {
  /** Undefined closes the sheet. */
  badge: PlayerBadge | undefined;
  onClose(): void;
}

export default function BadgeSheet({
  badge,
  onClose,
}: BadgeSheetProps): ReactNode {
  return (
    <Sheet isOpen={badge !== undefined} onClose={onClose}>
      <View className="items-center gap-3 pb-3 pt-1">
        {badge && badge.earnedAt !== null && (
          <>
            <BadgeBurst code={badge.code} />
            <BadgeCaption badge={badge} />
            <Pill
              label={`Earned ${formatDay(badge.earnedAt)}`}
              color="highlight"
            />
          </>
        )}
        {badge?.earnedAt === null && (
          <>
            <BadgeMedal code={badge.code} size={104} isLocked />
            <BadgeCaption badge={badge} />
            <BadgeProgress badge={badge} />
          </>
        )}
      </View>
      <SheetFooter>
        <ActionButton label="Done" variant="secondary" onPress={onClose} />
      </SheetFooter>
    </Sheet>
  );
}
