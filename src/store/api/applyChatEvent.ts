import type { EventOfType } from '../../realtime/realtimeActions';
import type { Message, MessagePage } from './generated/chat';

export type ChatEvent = EventOfType<
  'message.created' | 'message.liked' | 'message.deleted'
>;

export function applyLike(
  likedByUserIds: string[],
  userId: string,
  isLiked: boolean,
): string[] {
  const otherUserIds = likedByUserIds.filter(id => id !== userId);
  return isLiked ? [...otherUserIds, userId] : otherUserIds;
}

function findMessage(
  pages: MessagePage[],
  messageId: string,
): Message | undefined {
  return pages.flatMap(page => page.items).find(({ id }) => id === messageId);
}

/** Mutates `pages`, a draft of the cache. Applying an event twice changes nothing more. */
export function applyChatEvent(pages: MessagePage[], event: ChatEvent): void {
  switch (event.type) {
    case 'message.created':
      if (
        event.message.text !== null &&
        !findMessage(pages, event.message.id)
      ) {
        pages[0].items.push(event.message);
        pages[0].items.sort((a, b) => b.sequence - a.sequence);
      }
      break;
    case 'message.liked': {
      const message = findMessage(pages, event.messageId);
      if (message) {
        message.likedByUserIds = applyLike(
          message.likedByUserIds,
          event.userId,
          event.isLiked,
        );
      }
      break;
    }
    case 'message.deleted':
      for (const page of pages) {
        page.items = page.items.filter(({ id }) => id !== event.messageId);
      }
      break;
  }
}
