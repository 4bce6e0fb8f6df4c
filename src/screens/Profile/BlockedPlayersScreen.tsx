import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import EmptyView from '../../components/Feedback/EmptyView';
import Notice from '../../components/Feedback/Notice';
import QueryView from '../../components/Feedback/QueryView';
import RelatedPlayerRow from '../../components/Friends/RelatedPlayerRow';
import PagedList from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import { useBlockedPlayerPagesInfiniteQuery } from '../../store/api/blockEndpoints';

export default function BlockedPlayersScreen(): ReactNode {
  const query = useBlockedPlayerPagesInfiniteQuery();

  return (
    <ScreenLayout header={<ScreenHeader title="Blocked players" />}>
      <QueryView query={query} errorTitle="Couldn’t load blocked players">
        {({ pages }) => (
          <PagedList
            isGrouped
            data={pages.flatMap(page => page.items)}
            paging={query}
            onRefresh={query.refetch}
            renderItem={({ item }) => <RelatedPlayerRow player={item} />}
            empty={
              <EmptyView
                icon={ShieldCheck}
                title="Nobody is blocked"
                message="You can block a player from the menu on their profile."
              />
            }
            footer={
              pages[0].items.length > 0 && (
                <>
                  <ConnectionHint action="Unblocking" />
                  <Notice message="You don’t see their messages or posts, and they can’t send you requests or challenges. They still appear in standings." />
                </>
              )
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
