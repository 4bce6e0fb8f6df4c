import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useFontScale } from '../../hooks/useFontScale';
import { getAvatarPalette } from '../../theme/avatarPalettes';
import { formatTimeOfDay } from '../../utils/formatTime';
import AppText from '../Text/AppText';
import type { ChatMessage } from './chatMessages';

/** Room kept at the end of the text's last line for the time. */
const STATUS_WIDTH = 66;

interface MessageBubbleProps {
  message: ChatMessage;
  isOwn: boolean;
  isLiked: boolean;
  hasAuthorName: boolean;
  onToggleLike(): void;
  onOpenOptions(): void;
}

function getStatusText({ write, createdAt }: ChatMessage): string {
  if (!write) {
    return formatTimeOfDay(createdAt);
  }
  return write.refusalMessage === null ? 'pending' : 'Not saved';
}

export default function MessageBubble({
  message,
  isOwn,
  isLiked,
  hasAuthorName,
  onToggleLike,
  onOpenOptions,
}: MessageBubbleProps): ReactNode {
  const { author, text } = message;
  const statusText = getStatusText(message);
  const statusWidth = STATUS_WIDTH * useFontScale();
  const isRefused = Boolean(message.write?.refusalMessage);
  const ownFillClass = isRefused ? 'bg-loss/15' : 'bg-brandDeep';
  const ownStatusColor = isRefused ? 'loss' : 'foreground';

  const gesture = Gesture.Race(
    Gesture.Tap()
      .numberOfTaps(2)
      .runOnJS(true)
      .onStart(onToggleLike)
      .withTestId(`double-tap-${message.id}`),
    Gesture.LongPress().runOnJS(true).onStart(onOpenOptions),
  );

  const handleAccessibilityAction = (event: AccessibilityActionEvent): void =>
    event.nativeEvent.actionName === 'like' ? onToggleLike() : onOpenOptions();

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        aria-label={`${isOwn ? 'You' : author.displayName}: ${text}, ${statusText}`}
        accessibilityActions={[
          { name: 'like', label: isLiked ? 'Remove like' : 'Like' },
          { name: 'options', label: 'Message options' },
        ]}
        onAccessibilityAction={handleAccessibilityAction}
        className={clsx(
          'rounded-[18px] px-3.5 py-2',
          isOwn
            ? ['rounded-br-md', ownFillClass]
            : 'rounded-bl-md bg-cardRaised',
        )}
      >
        {hasAuthorName && (
          <AppText
            variant="caption"
            weight="bold"
            color={getAvatarPalette(author.id).text}
            numberOfLines={1}
          >
            {author.displayName}
          </AppText>
        )}
        <View>
          <AppText>
            {text}
            <View className="h-px" style={{ width: statusWidth }} />
          </AppText>
          <AppText
            variant="pill"
            weight="regular"
            color={isOwn ? ownStatusColor : 'foregroundMuted'}
            className="absolute bottom-0 right-0"
          >
            {statusText}
          </AppText>
        </View>
      </View>
    </GestureDetector>
  );
}
