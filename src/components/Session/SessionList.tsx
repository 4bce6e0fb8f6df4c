import { getCalendarMonth } from '@homefelt/domain';
import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ListRenderItem } from 'react-native';
import type { SessionSummary } from '../../store/api/generated/sessions';
import { useListSessionPagesInfiniteQuery } from '../../store/api/sessionEndpoints';
import { formatWithPattern } from '../../utils/formatTime';
import EmptyView from '../Feedback/EmptyView';
import HeadingSkeleton from '../Feedback/HeadingSkeleton';
import QueryView from '../Feedback/QueryView';
import SkeletonRows from '../Feedback/SkeletonRows';
import ListGroupItem from '../Layout/ListGroupItem';
import PagedList from '../Layout/PagedList';
import SectionHeading from '../Text/SectionHeading';
import SessionRow from './SessionRow';

interface SessionListProps {
  leagueId: string;
  seasonId?: string;
  /** Rendered above the list in every state. */
  header?: ReactNode;
}

function isSameMonth(
  session: SessionSummary,
  neighbor?: SessionSummary,
): boolean {
  return (
    neighbor !== undefined &&
    getCalendarMonth(neighbor.localDate) === getCalendarMonth(session.localDate)
  );
}

/** A screen body with the locked sessions of a league or of one season, grouped by month. */
export default function SessionList({
  leagueId,
  seasonId,
  header,
}: SessionListProps): ReactNode {
  const query = useListSessionPagesInfiniteQuery({ leagueId, seasonId });
  const sessions = query.data?.pages.flatMap(page => page.items) ?? [];

  const renderSession: ListRenderItem<SessionSummary> = ({ item, index }) => {
    const isFirst = !isSameMonth(item, sessions[index - 1]);
    const isLast = !isSameMonth(item, sessions[index + 1]);
    return (
      <>
        {isFirst && (
          <SectionHeading
            title={formatWithPattern(item.localDate, 'MMMM yyyy')}
            className="py-3"
          />
        )}
        <ListGroupItem isFirst={isFirst} isLast={isLast}>
          <SessionRow session={item} />
        </ListGroupItem>
      </>
    );
  };

  return (
    <PagedList
      data={sessions}
      keyExtractor={session => session.id}
      renderItem={renderSession}
      paging={query}
      onRefresh={query.refetch}
      contentContainerStyle={styles.content}
      header={header}
      empty={
        <View className="grow pt-3">
          <QueryView
            isInline
            query={query}
            errorTitle="Couldn’t load the sessions"
            skeleton={
              <View className="gap-3">
                <HeadingSkeleton />
                <SkeletonRows rowCount={7} />
              </View>
            }
          >
            {() => (
              <EmptyView
                icon={History}
                isCompact={seasonId !== undefined}
                title={seasonId ? 'No sessions this season' : 'No sessions yet'}
                message={
                  seasonId
                    ? undefined
                    : 'Every game night lands here once the commissioner ends it.'
                }
              />
            )}
          </QueryView>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ content: { gap: 0 } });
