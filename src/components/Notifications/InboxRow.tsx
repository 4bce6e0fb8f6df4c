import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import type { InboxNotification } from '../../store/api/generated/notifications';
import { fontSizes } from '../../theme/metrics';
import { formatAge } from '../../utils/formatTime';
import IconTile from '../Layout/IconTile';
import ListRow from '../Layout/ListRow';
import PlayerAvatar from '../Player/PlayerAvatar';
import AppText from '../Text/AppText';
import { NOTIFICATION_ICONS } from './notificationIcons';

interface InboxRowProps {
  notification: InboxNotification;
  nowMs: number;
  onPress(): void;
}

export default function InboxRow({
  notification,
  nowMs,
  onPress,
}: InboxRowProps): ReactNode {
  // A date in large text would leave the title beside it no room.
  const isAgeBelow = useHasLargeText();
  const titleLineHeight = fontSizes.body.lineHeight * useFontScale();
  const { kind, actor, title, body, isRead, createdAt } = notification;
  const age = formatAge(createdAt, nowMs);

  const ageText = (
    <AppText variant="caption" color="foregroundSubtle">
      {age}
    </AppText>
  );

  return (
    <ListRow
      accessibilityLabel={`${isRead ? '' : 'Unread. '}${title}. ${body} ${age}`}
      isHighlighted={!isRead}
      hasChevron={false}
      className="py-1"
      onPress={onPress}
      left={
        actor ? (
          <View>
            <PlayerAvatar id={actor.id} name={actor.displayName} size={40} />
            <View className="absolute -bottom-2.5 -right-1.5 overflow-hidden rounded-full border-2 border-card bg-card">
              <IconTile {...NOTIFICATION_ICONS[kind]} size={20} />
            </View>
          </View>
        ) : (
          <IconTile {...NOTIFICATION_ICONS[kind]} />
        )
      }
      title={
        <View className="flex-row gap-2">
          <AppText
            weight={isRead ? 'semibold' : 'bold'}
            numberOfLines={2}
            className="flex-1"
          >
            {title}
          </AppText>
          <View
            className="flex-row items-center gap-2"
            style={{ height: titleLineHeight }}
          >
            {!isAgeBelow && ageText}
            {!isRead && <View className="h-2 w-2 rounded-full bg-highlight" />}
          </View>
        </View>
      }
      subtitle={
        <>
          <AppText variant="caption">{body}</AppText>
          {isAgeBelow && ageText}
        </>
      }
    />
  );
}
