import type { ReactNode } from 'react';
import type { BadgeCode } from '../../store/api/generated/profiles';
import { resolveColor } from '../../theme/themeColor';
import HexMedal from '../Artwork/HexMedal';
import { getBadgeArtwork } from './badgeArtwork';

interface BadgeMedalProps {
  code: BadgeCode;
  size?: number;
  isLocked?: boolean;
}

export default function BadgeMedal({
  code,
  size,
  isLocked,
}: BadgeMedalProps): ReactNode {
  const { icon, color } = getBadgeArtwork(code);
  return (
    <HexMedal
      icon={icon}
      color={resolveColor(color)}
      size={size}
      isLocked={isLocked}
    />
  );
}
