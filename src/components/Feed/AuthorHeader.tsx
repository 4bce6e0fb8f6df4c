import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServerTime } from '../../hooks/useServerTime';
import type { PlayerSummary } from '../../store/api/generated/feed';
import { MAX_DISPLAY_FONT_SCALE } from '../../theme/metrics';
import type { ThemeColor } from '../../theme/themeColor';
import { formatAge, MINUTE_MS } from '../../utils/formatTime';
import PlayerAvatar from '../Player/PlayerAvatar';
import PlayerName from '../Player/PlayerName';
import AppText from '../Text/AppText';
import Pill from '../Text/Pill';

export interface AuthorHeaderTag {
  label: string;
  icon: LucideIcon;
  color: ThemeColor;
}

interface AuthorHeaderProps {
  author: PlayerSummary;
  /** Shown before the age of `timestamp`. */
  detail?: string | null;
  timestamp: string;
  tag?: AuthorHeaderTag;
  /** Keeps the end of the first line free for the card's options button. */
  hasOptionsButton?: boolean;
}

/** The top of a card about one player. A press opens their profile. */
export default function AuthorHeader({
  author,
  detail,
  timestamp,
  tag,
  hasOptionsButton = false,
}: AuthorHeaderProps): ReactNode {
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const isNarrow = useIsNarrow();
  const age = formatAge(timestamp, useServerTime(MINUTE_MS));

  return (
    <Pressable
      role="button"
      aria-label={[author.displayName, tag?.label, detail, age]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint="Opens their profile"
      onPress={() =>
        navigation.navigate('PlayerProfile', { userId: author.id })
      }
      className="min-h-11 flex-row items-center gap-2.5 active:opacity-60"
    >
      <PlayerAvatar id={author.id} name={author.displayName} size={38} />
      <View className="flex-1 gap-0.5">
        <View
          className={clsx(
            'flex-row items-center justify-between gap-2',
            hasLargeText && 'flex-wrap',
            hasOptionsButton && 'pr-6',
          )}
        >
          <PlayerName name={author.displayName} isVerified={author.verified} />
          {tag && (
            <Pill
              {...tag}
              icon={isNarrow ? undefined : tag.icon}
              maxFontScale={MAX_DISPLAY_FONT_SCALE}
            />
          )}
        </View>
        <View className="flex-row gap-1">
          {Boolean(detail) && (
            <AppText variant="caption" numberOfLines={1} className="shrink">
              {detail}
            </AppText>
          )}
          <AppText variant="caption" className="shrink-0">
            {detail ? `· ${age}` : age}
          </AppText>
        </View>
      </View>
    </Pressable>
  );
}
