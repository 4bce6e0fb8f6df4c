import DoorOpen from 'lucide-react-native/icons/door-open';
import type { ReactNode } from 'react';
import { hasErrorStatus } from '../../store/api/apiError';
import EmptyView from '../Feedback/EmptyView';
import QueryView, { type QueryResult } from '../Feedback/QueryView';
import ScreenScrollView from '../Layout/ScreenScrollView';
import { useReturnToLeagues } from './useReturnToLeagues';

interface LeagueQueryViewProps<Data> {
  query: QueryResult<Data>;
  errorTitle: string;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** A `QueryView` that hides cached data once the server says the user is not a member. */
export default function LeagueQueryView<Data>(
  props: LeagueQueryViewProps<Data>,
): ReactNode {
  const returnToLeagues = useReturnToLeagues();

  if (!hasErrorStatus(props.query.error, 404)) {
    return <QueryView {...props} />;
  }
  return (
    <ScreenScrollView>
      <EmptyView
        icon={DoorOpen}
        title="You’re not in this league"
        message="Only its members can see it. To join, ask one of them for the invite code."
        action={{ label: 'Your leagues', onPress: returnToLeagues }}
      />
    </ScreenScrollView>
  );
}
