import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import LinkButton from '../Button/LinkButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import EmptyView from '../Feedback/EmptyView';
import ListGroup from '../Layout/ListGroup';
import PagedList from '../Layout/PagedList';
import SectionHeading from '../Text/SectionHeading';
import RelatedPlayerRow from './RelatedPlayerRow';
import type { FriendsOverview } from './useFriendsOverview';

interface FriendListProps {
  overview: FriendsOverview;
  onRefresh(): unknown;
  onSearch(): void;
}

export default function FriendList({
  overview,
  onRefresh,
  onSearch,
}: FriendListProps): ReactNode {
  const { friends, friendPaging, requests, requestPaging, suggestions } =
    overview;
  const orderedRequests = [
    ...requests.filter(player => player.relationship === 'requestReceived'),
    ...requests.filter(player => player.relationship === 'requestSent'),
  ];
  const hasFriends = friends.length > 0;
  const hasOtherPlayers = requests.length > 0 || suggestions.length > 0;

  const requestSection = requests.length > 0 && (
    <>
      <SectionHeading title="Requests" />
      <ListGroup>
        {orderedRequests.map(player => (
          <RelatedPlayerRow key={player.id} player={player} />
        ))}
        {requestPaging.hasNextPage && (
          <LinkButton
            label="Show more requests"
            isDisabled={requestPaging.isFetching}
            onPress={requestPaging.fetchNextPage}
          />
        )}
      </ListGroup>
      <ConnectionHint action="Answering a request" />
    </>
  );

  const suggestionSection = suggestions.length > 0 && (
    <>
      <SectionHeading title="From your leagues" />
      <ListGroup>
        {suggestions.map(player => (
          <RelatedPlayerRow
            key={player.id}
            player={player}
            subtitle={player.leagueName}
          />
        ))}
      </ListGroup>
      <ConnectionHint action="Adding a friend" />
    </>
  );

  const otherSections = hasOtherPlayers && (
    <>
      {requestSection}
      {suggestionSection}
    </>
  );

  return (
    <PagedList
      isGrouped
      data={friends}
      paging={friendPaging}
      onRefresh={onRefresh}
      renderItem={({ item }) => <RelatedPlayerRow player={item} />}
      header={
        hasFriends ? (
          <>
            {requestSection}
            <SectionHeading title="Your friends" />
          </>
        ) : (
          otherSections
        )
      }
      footer={hasFriends && suggestionSection}
      empty={
        !hasOtherPlayers && (
          <EmptyView
            icon={Users}
            title="No friends yet"
            message="Friends share a feed, play heads-up and take on each other’s mirrors."
            action={{ label: 'Search by name', onPress: onSearch }}
          />
        )
      }
    />
  );
}
