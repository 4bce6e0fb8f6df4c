import type { ReactNode } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchPlayersQuery } from '../../store/api/friendEndpoints';
import NoMatchesView from '../Feedback/NoMatchesView';
import QueryView from '../Feedback/QueryView';
import PagedList from '../Layout/PagedList';
import RelatedPlayerRow from './RelatedPlayerRow';

export default function PlayerSearchResults({
  searchText,
}: {
  searchText: string;
}): ReactNode {
  const query = useSearchPlayersQuery({ query: useDebouncedValue(searchText) });
  // The previous text's results stay while the next ones load, but not once those have failed.
  const data = query.isError ? query.currentData : query.data;

  return (
    <QueryView query={{ ...query, data }} errorTitle="Couldn’t search players">
      {players => (
        <PagedList
          isGrouped
          keyboardDismissMode="on-drag"
          data={players}
          renderItem={({ item }) => (
            <RelatedPlayerRow
              player={item}
              subtitle={
                item.relationship === 'friend' ? 'Your friend' : undefined
              }
            />
          )}
          empty={
            <NoMatchesView
              title="No players found"
              message="Search for the start of their display name."
            />
          }
        />
      )}
    </QueryView>
  );
}
