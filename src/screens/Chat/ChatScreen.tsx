import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import {
  describeChatWrite,
  type ChatMessage,
} from '../../components/Chat/chatMessages';
import MessageComposer from '../../components/Chat/MessageComposer';
import { getMessageGrouping } from '../../components/Chat/messageGrouping';
import MessageRow from '../../components/Chat/MessageRow';
import MessageSheets from '../../components/Chat/MessageSheets';
import MessagesSkeleton from '../../components/Chat/MessagesSkeleton';
import EmptyView from '../../components/Feedback/EmptyView';
import RefusedWriteNotice from '../../components/Feedback/RefusedWriteNotice';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import ScreenScrollView from '../../components/Layout/ScreenScrollView';
import LeagueQueryView from '../../components/League/LeagueQueryView';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/rootStack';
import { useChannel } from '../../realtime/useChannel';
import { hasErrorStatus } from '../../store/api/apiError';
import { useMessagePagesInfiniteQuery } from '../../store/api/chatEndpoints';
import { useGetLeagueQuery } from '../../store/api/leagueEndpoints';
import { spacing } from '../../theme/metrics';
import { formatCount } from '../../utils/formatCount';
import { useChat } from './useChat';
import { useMarkAsRead } from './useMarkAsRead';

/** A new message scrolls into view only if the reader is already near the end. */
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: 80 };

export default function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { leagueId } = route.params;
  const { id: viewerId } = useAccount();
  const { data: league } = useGetLeagueQuery({ leagueId });
  const pagesQuery = useMessagePagesInfiniteQuery({ leagueId });
  const isMember = !hasErrorStatus(pagesQuery.error, 404);
  const chat = useChat(leagueId, pagesQuery.data?.pages);
  const listRef = useRef<FlatList<ChatMessage>>(null);
  const [selectedMessage, setSelectedMessage] = useState<ChatMessage | null>(
    null,
  );
  useChannel(`league:${leagueId}`);
  useMarkAsRead(leagueId, pagesQuery.data?.pages[0].items[0]?.id);

  const handleSend = (text: string): void => {
    chat.sendMessage(text);
    listRef.current?.scrollToOffset({ offset: 0 });
  };

  // A refused message shows its reason in the list, which only a member sees.
  const unlistedWrite = chat.refusedWrites.find(
    write => !isMember || write.kind !== 'createMessage',
  );

  const header = (
    <ScreenHeader
      title={league?.name ?? 'Chat'}
      subtitle={league && formatCount(league.memberCount, 'member')}
    />
  );
  const footer = (
    <>
      {unlistedWrite && (
        <RefusedWriteNotice
          write={unlistedWrite}
          description={describeChatWrite(unlistedWrite)}
        />
      )}
      {isMember && <MessageComposer onSend={handleSend} />}
    </>
  );

  return (
    <ScreenLayout header={header} footer={footer} glowColor={null}>
      {isMember && chat.messages.length > 0 ? (
        <View className="flex-1 border-t border-divider">
          <PagedList
            ref={listRef}
            inverted
            data={chat.messages}
            paging={pagesQuery}
            keyExtractor={message => message.id}
            keyboardDismissMode="interactive"
            maintainVisibleContentPosition={SCROLL_ANCHOR}
            contentContainerStyle={styles.listContent}
            renderItem={({ item, index }) => (
              <MessageRow
                message={item}
                viewerId={viewerId}
                onToggleLike={chat.toggleLike}
                onOpenOptions={setSelectedMessage}
                {...getMessageGrouping(chat.messages, index)}
              />
            )}
          />
        </View>
      ) : (
        <LeagueQueryView
          query={pagesQuery}
          errorTitle="Couldn’t load the chat"
          skeleton={<MessagesSkeleton />}
        >
          {() => (
            <ScreenScrollView>
              <EmptyView
                icon={MessageCircle}
                title="No table talk yet"
                message="Say who’s in this week. Double-tap a message to toss it a chip."
              />
            </ScreenScrollView>
          )}
        </LeagueQueryView>
      )}
      <MessageSheets
        message={selectedMessage}
        viewerId={viewerId}
        onToggleLike={chat.toggleLike}
        onDelete={chat.deleteMessage}
        onClose={() => setSelectedMessage(null)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  // The list is inverted, so its top padding is below the newest message.
  listContent: { gap: 0, paddingTop: spacing.gap },
});
