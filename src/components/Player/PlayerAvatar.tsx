import UserRound from 'lucide-react-native/icons/user-round';
import { memo, type ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import {
  getAvatarPalette,
  type AvatarPalette,
} from '../../theme/avatarPalettes';
import { colors } from '../../theme/colors';
import { resolveColor, type ThemeColor } from '../../theme/themeColor';
import AppText from '../Text/AppText';

/** The ring's width plus the gap inside it. */
const RING_INSET = 4;

interface PlayerAvatarProps {
  /** Picks the colours: the user's id, or the membership's id for a player without a user. */
  id: string;
  /** A blank name draws a person icon. */
  name: string;
  /** Includes the ring. */
  size?: number;
  ringColor?: ThemeColor;
  /** Draws a presence dot. */
  dotColor?: ThemeColor;
}

/** An inset shadow draws the gradient, because an SVG per avatar slows a list's first frame. */
function getCircleStyle(palette: AvatarPalette, diameter: number): ViewStyle {
  const offset = Math.round(diameter * 0.42);
  const blurRadius = Math.round(diameter * 0.6);
  const spread = -Math.round(diameter * 0.25);
  return {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: palette.end,
    boxShadow: `inset ${offset}px ${offset}px ${blurRadius}px ${spread}px ${palette.start}`,
  };
}

/** Decorative: the text beside it gives the name and the online status. */
function PlayerAvatar({
  id,
  name,
  size = 36,
  ringColor,
  dotColor,
}: PlayerAvatarProps): ReactNode {
  const diameter = ringColor ? size - 2 * RING_INSET : size;
  const [initial] = name.trim();

  const circle = (
    <View
      aria-hidden
      className="items-center justify-center"
      style={getCircleStyle(getAvatarPalette(id), diameter)}
    >
      {initial ? (
        <AppText
          weight="bold"
          allowFontScaling={false}
          style={{ fontSize: diameter * 0.42, lineHeight: diameter * 0.56 }}
        >
          {initial.toUpperCase()}
        </AppText>
      ) : (
        <UserRound size={diameter / 2} color={colors.foreground} />
      )}
    </View>
  );
  if (!ringColor && !dotColor) {
    return circle;
  }

  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      {ringColor && (
        <View
          className="absolute h-full w-full rounded-full border-2"
          style={{ borderColor: resolveColor(ringColor) }}
        />
      )}
      {circle}
      {dotColor && (
        <View
          className="absolute -bottom-px -right-px h-3.5 w-3.5 rounded-full border-2 border-card"
          style={{ backgroundColor: resolveColor(dotColor) }}
        />
      )}
    </View>
  );
}

export default memo(PlayerAvatar);
