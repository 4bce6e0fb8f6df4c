import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import type { LeagueSummary } from '../../store/api/generated/leagues';
import Notice from '../Feedback/Notice';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';

interface HandOverListProps {
  leagues: LeagueSummary[];
}

/** The leagues that need a new commissioner before the user can delete their account. */
export default function HandOverList({
  leagues,
}: HandOverListProps): ReactNode {
  const navigation = useNavigation();
  if (leagues.length === 0) {
    return null;
  }

  const isSingle = leagues.length === 1;
  return (
    <>
      {' '}
      <Notice
        icon={Crown}
        color="highlight"
        title={`Hand over your ${isSingle ? 'league' : 'leagues'} first`}
        message={`Make another member the commissioner of ${isSingle ? 'the' : 'each'} league below.`}
      />
      <ListGroup>
        {leagues.map(({ id, name, city }) => (
          <ListRow
            key={id}
            icon={Trophy}
            iconColor="highlight"
            title={name}
            subtitle={city.name}
            onPress={() =>
              navigation.navigate('HandOverLeague', { leagueId: id })
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
