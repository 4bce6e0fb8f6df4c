import { useCallback, useMemo } from 'react';
import { v4 as createUuid } from 'uuid';
import {
  applyChatWrites,
  type ChatMessage,
} from '../../components/Chat/chatMessages';
import { useAccount } from '../../hooks/useAccount';
import { enqueueWrite } from '../../offline/enqueueWrite';
import { useServices } from '../../services/ServicesContext';
import type { MessagePage } from '../../store/api/generated/chat';
import {
  selectWritesByOrderingKey,
  writeRemoved,
  type QueuedWrite,
} from '../../store/slices/writeQueueSlice';
import { useAppDispatch, useAppSelector } from '../../store/storeHooks';

interface Chat {
  /** Newest first. */
  messages: ChatMessage[];
  refusedWrites: QueuedWrite[];
  sendMessage(text: string): void;
  toggleLike(message: ChatMessage): void;
  deleteMessage(message: ChatMessage): void;
}

/** The saved `pages` of a chat with this phone's queued writes applied. */
export function useChat(leagueId: string, pages?: MessagePage[]): Chat {
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { id: viewerId, profile } = useAccount();
  const orderingKey = `chat:${leagueId}`;
  const writes = useAppSelector(state =>
    selectWritesByOrderingKey(state, orderingKey),
  );

  const messages = useMemo(() => {
    const savedMessages = pages?.flatMap(page => page.items) ?? [];
    return applyChatWrites(savedMessages, writes, { id: viewerId, ...profile });
  }, [pages, writes, viewerId, profile]);

  const sendMessage = (text: string): void => {
    const args = { leagueId, createMessageRequest: { id: createUuid(), text } };
    dispatch(enqueueWrite(orderingKey, { kind: 'createMessage', args }));
  };

  const toggleLike = useCallback(
    ({ id: messageId, likedByUserIds, write }: ChatMessage): void => {
      if (write?.refusalMessage) {
        return;
      }
      const setLikeRequest = { isLiked: !likedByUserIds.includes(viewerId) };
      const args = { leagueId, messageId, setLikeRequest };
      dispatch(enqueueWrite(orderingKey, { kind: 'setMessageLike', args }));
      haptics.trigger('impact');
    },
    [dispatch, haptics, leagueId, orderingKey, viewerId],
  );

  const deleteMessage = ({ id: messageId, write }: ChatMessage): void => {
    if (write?.refusalMessage) {
      dispatch(writeRemoved(write.id));
      return;
    }
    const args = { leagueId, messageId };
    dispatch(enqueueWrite(orderingKey, { kind: 'deleteMessage', args }));
  };

  const refusedWrites = writes.filter(write => write.refusalMessage !== null);
  return { messages, refusedWrites, sendMessage, toggleLike, deleteMessage };
}
