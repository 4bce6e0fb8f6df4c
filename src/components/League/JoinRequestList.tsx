import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import type { JoinRequest } from '../../store/api/generated/joinRequests';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';

interface JoinRequestListProps {
  joinRequests: JoinRequest[];
}

export default function JoinRequestList({
  joinRequests,
}: JoinRequestListProps): ReactNode {
  const navigation = useNavigation();
  if (joinRequests.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {joinRequests.map(({ membershipId, league }) => (
        <ListRow
          key={membershipId}
          icon={Hourglass}
          iconColor="highlight"
          title={league.name}
          subtitle="Waiting for commissioner"
          onPress={() => navigation.navigate('JoinRequest', { membershipId })}
        />
      ))}
    </ListGroup>
  );
}
