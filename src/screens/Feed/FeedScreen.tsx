import { useNavigation, useScrollToTop } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import ActionButton from '../../components/Button/ActionButton';
import AuthorCardSkeleton from '../../components/Feed/AuthorCardSkeleton';
import EmptyFeed from '../../components/Feed/EmptyFeed';
import FeedCard from '../../components/Feed/FeedCard';
import PostOptionsSheet from '../../components/Feed/PostOptionsSheet';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonBlock from '../../components/Feedback/SkeletonBlock';
import PagedList, { CARDS_PER_SCREEN } from '../../components/Layout/PagedList';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import TabHeader from '../../components/Layout/TabHeader';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useFeedPagesInfiniteQuery } from '../../store/api/feedEndpoints';
import type { FeedItem } from '../../store/api/generated/feed';

export default function FeedScreen(): ReactNode {
  const navigation = useNavigation();
  const query = useFeedPagesInfiniteQuery();
  const [selectedPost, setSelectedPost] = useState<FeedItem | null>(null);
  const listRef = useRef<FlatList<FeedItem>>(null);
  const newestPost = query.data?.pages[0].items.at(0);
  const newOwnPostId = newestPost?.isOwn ? newestPost.id : null;

  useRefetchOnFocus(query.refetch);
  useScrollToTop(listRef);

  // Brings the post that the user has just made into view.
  useEffect(() => {
    if (newOwnPostId !== null) {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }
  }, [newOwnPostId]);

  return (
    <ScreenLayout
      header={
        <TabHeader
          title="Feed"
          right={
            <ActionButton
              label="Bad beat"
              accessibilityLabel="Post a bad beat"
              icon={Plus}
              iconColor="highlight"
              variant="secondary"
              size="compact"
              onPress={() => navigation.navigate('ComposeBadBeat')}
            />
          }
        />
      }
    >
      <QueryView
        query={query}
        errorTitle="Couldn’t load your feed"
        skeleton={
          <AuthorCardSkeleton>
            <SkeletonBlock height={14} />
            <SkeletonBlock width="75%" height={14} />
            <SkeletonBlock width="45%" height={12} />
          </AuthorCardSkeleton>
        }
      >
        {({ pages }) => (
          <PagedList
            ref={listRef}
            testID="feed-list"
            initialNumToRender={CARDS_PER_SCREEN}
            data={pages.flatMap(page => page.items)}
            renderItem={({ item }) => (
              <FeedCard post={item} onOptionsPress={setSelectedPost} />
            )}
            paging={query}
            onRefresh={query.refetch}
            empty={<EmptyFeed />}
          />
        )}
      </QueryView>
      <PostOptionsSheet
        post={selectedPost}
        onClose={() => setSelectedPost(null)}
      />
    </ScreenLayout>
  );
}
