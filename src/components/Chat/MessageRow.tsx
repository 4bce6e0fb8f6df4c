import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import PlayerAvatar from '../Player/PlayerAvatar';
import type { ChatMessage } from './chatMessages';
import DaySeparator from './DaySeparator';
import LikeChip from './LikeChip';
import MessageBubble from './MessageBubble';
import type { MessageGrouping } from './messageGrouping';
import MessageRefusal from './MessageRefusal';

interface MessageRowProps extends MessageGrouping {
  message: ChatMessage;
  viewerId: string;
  onToggleLike(message: ChatMessage): void;
  onOpenOptions(message: ChatMessage): void;
}

function MessageRow({
  message,
  viewerId,
  isFirstOfDay,
  isFirstInGroup,
  isLastInGroup,
  onToggleLike,
  onOpenOptions,
}: MessageRowProps): ReactNode {
  const navigation = useNavigation();
  const { author, likedByUserIds } = message;
  const isOwn = author.id === viewerId;
  const isLiked = likedByUserIds.includes(viewerId);

  const avatar = (
    <Pressable
      role="button"
      aria-label={`${author.displayName}’s profile`}
      hitSlop={7}
      onPress={() =>
        navigation.navigate('PlayerProfile', { userId: author.id })
      }
      className={clsx('active:opacity-70', likedByUserIds.length > 0 && 'mb-4')}
    >
      <PlayerAvatar id={author.id} name={author.displayName} size={30} />
    </Pressable>
  );

  return (
    <View className={isFirstInGroup ? 'pt-2' : 'pt-1'}>
      {isFirstOfDay && <DaySeparator timestamp={message.createdAt} />}
      <View
        className={clsx(
          'flex-row items-end gap-2',
          isOwn ? 'justify-end pl-12' : 'pr-8',
        )}
      >
        {!isOwn && <View className="w-[30px]">{isLastInGroup && avatar}</View>}
        <View className="shrink">
          <MessageBubble
            message={message}
            isOwn={isOwn}
            isLiked={isLiked}
            hasAuthorName={isFirstInGroup && !isOwn}
            onToggleLike={() => onToggleLike(message)}
            onOpenOptions={() => onOpenOptions(message)}
          />
          <LikeChip
            likeCount={likedByUserIds.length}
            isLiked={isLiked}
            onPress={() => onToggleLike(message)}
          />
        </View>
      </View>
      {message.write && <MessageRefusal write={message.write} />}
    </View>
  );
}

export default memo(MessageRow);
