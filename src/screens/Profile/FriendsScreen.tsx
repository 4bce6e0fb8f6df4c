import { MAX_DISPLAY_NAME_LENGTH } from '@homefelt/domain';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import HeadingSkeleton from '../../components/Feedback/HeadingSkeleton';
import QueryView from '../../components/Feedback/QueryView';
import SkeletonRows from '../../components/Feedback/SkeletonRows';
import FriendList from '../../components/Friends/FriendList';
import PlayerSearchResults from '../../components/Friends/PlayerSearchResults';
import { useFriendsOverview } from '../../components/Friends/useFriendsOverview';
import SearchField from '../../components/Input/SearchField';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';

export default function FriendsScreen(): ReactNode {
  const searchFieldRef = useRef<TextInput>(null);
  const [searchText, setSearchText] = useState('');
  const query = useFriendsOverview();

  return (
    <ScreenLayout header={<ScreenHeader title="Friends" />}>
      <SearchField
        ref={searchFieldRef}
        label="Search players by name"
        placeholder="Search players"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        value={searchText}
        onChangeText={setSearchText}
        className="px-5 pb-3"
      />
      {searchText.trim() === '' ? (
        <QueryView
          query={query}
          errorTitle="Couldn’t load your friends"
          skeleton={
            <>
              <HeadingSkeleton />
              <SkeletonRows />
            </>
          }
        >
          {overview => (
            <FriendList
              overview={overview}
              onRefresh={query.refetch}
              onSearch={() => searchFieldRef.current?.focus()}
            />
          )}
        </QueryView>
      ) : (
        <PlayerSearchResults searchText={searchText.trim()} />
      )}
    </ScreenLayout>
  );
}
