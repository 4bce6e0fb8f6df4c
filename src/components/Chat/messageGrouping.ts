import { isSameDay } from 'date-fns/isSameDay';
import { MINUTE_MS } from '../../utils/formatTime';
import type { ChatMessage } from './chatMessages';

const MAX_GROUP_INTERVAL_MS = 5 * MINUTE_MS;

export interface MessageGrouping {
  isFirstOfDay: boolean;
  isFirstInGroup: boolean;
  isLastInGroup: boolean;
}

function areGrouped(older?: ChatMessage, newer?: ChatMessage): boolean {
  if (!older || !newer) {
    return false;
  }
  const intervalMs = Date.parse(newer.createdAt) - Date.parse(older.createdAt);
  return (
    older.author.id === newer.author.id &&
    intervalMs <= MAX_GROUP_INTERVAL_MS &&
    isSameDay(older.createdAt, newer.createdAt)
  );
}

/** `messages` is ordered newest first. */
export function getMessageGrouping(
  messages: ChatMessage[],
  index: number,
): MessageGrouping {
  const message = messages[index];
  const older: ChatMessage | undefined = messages[index + 1];
  const newer: ChatMessage | undefined = messages[index - 1];
  return {
    isFirstOfDay: !older || !isSameDay(older.createdAt, message.createdAt),
    isFirstInGroup: !areGrouped(older, message),
    isLastInGroup: !areGrouped(message, newer),
  };
}
