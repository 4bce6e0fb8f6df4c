import { applyLike } from '../../store/api/applyChatEvent';
import type { Message, PlayerSummary } from '../../store/api/generated/chat';
import type { QueuedWrite } from '../../store/slices/writeQueueSlice';

export interface ChatMessage extends Omit<Message, 'leagueId' | 'sequence'> {
  /** Set until the server has saved the message. */
  write?: QueuedWrite;
}

function applyWrite(
  messages: ChatMessage[],
  write: QueuedWrite,
  viewer: PlayerSummary,
): ChatMessage[] {
  if (write.kind === 'createMessage') {
    const { id, text } = write.args.createMessageRequest;
    const isSaved = messages.some(message => message.id === id);
    const unsavedMessage = {
      id,
      text,
      write,
      author: viewer,
      likedByUserIds: [],
      createdAt: write.enqueuedAt,
    };
    return isSaved ? messages : [unsavedMessage, ...messages];
  }
  if (write.refusalMessage !== null) {
    return messages;
  }
  if (write.kind === 'deleteMessage') {
    return messages.filter(message => message.id !== write.args.messageId);
  }
  if (write.kind === 'setMessageLike') {
    const { messageId, setLikeRequest } = write.args;
    return messages.map(message =>
      message.id === messageId
        ? {
            ...message,
            likedByUserIds: applyLike(
              message.likedByUserIds,
              viewer.id,
              setLikeRequest.isLiked,
            ),
          }
        : message,
    );
  }
  return messages;
}

/** The chat as it will be once `writes` are saved, newest first. */
export function applyChatWrites(
  savedMessages: Message[],
  writes: QueuedWrite[],
  viewer: PlayerSummary,
): ChatMessage[] {
  let messages: ChatMessage[] = savedMessages;
  for (const write of writes) {
    messages = applyWrite(messages, write, viewer);
  }
  return messages;
}

export function describeChatWrite(write: QueuedWrite): string {
  if (write.kind === 'createMessage') {
    return `“${write.args.createMessageRequest.text}”`;
  }
  return write.kind === 'deleteMessage' ? 'Deleting a message' : 'Your like';
}
