import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useListLinkableSessionsQuery } from '../../store/api/feedEndpoints';
import type { SessionLink } from '../../store/api/generated/feed';
import { formatDay } from '../../utils/formatTime';
import EmptyView from '../Feedback/EmptyView';
import QueryView from '../Feedback/QueryView';
import OptionRow from '../Input/OptionRow';
import ListGroup from '../Layout/ListGroup';

interface LinkableSessionListProps {
  selectedId?: string;
  onSelect(session: SessionLink): void;
}

export default function LinkableSessionList({
  selectedId,
  onSelect,
}: LinkableSessionListProps): ReactNode {
  const query = useListLinkableSessionsQuery();

  return (
    <QueryView query={query} errorTitle="Couldn’t load your sessions" isInline>
      {sessions =>
        sessions.length === 0 ? (
          <EmptyView
            isCompact
            icon={CalendarDays}
            title="No sessions yet"
            message="You can post your story without one."
          />
        ) : (
          <ListGroup role="radiogroup" aria-label="Session">
            {sessions.map(session => (
              <OptionRow
                key={session.id}
                title={
                  session.status === 'open'
                    ? 'Live now'
                    : formatDay(session.localDate)
                }
                subtitle={session.leagueName}
                icon={CalendarDays}
                iconColor={session.status === 'open' ? 'profit' : 'brandText'}
                isSelected={session.id === selectedId}
                onPress={() => onSelect(session)}
              />
            ))}
          </ListGroup>
        )
      }
    </QueryView>
  );
}
