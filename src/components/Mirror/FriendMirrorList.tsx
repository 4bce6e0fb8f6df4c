import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import type { FriendMirror } from '../../store/api/generated/mirrors';
import LinkButton from '../Button/LinkButton';
import ConnectionHint from '../Feedback/ConnectionHint';
import EmptyView from '../Feedback/EmptyView';
import Card from '../Layout/Card';
import ListGroup from '../Layout/ListGroup';
import FriendMirrorRow from './FriendMirrorRow';

const INITIAL_ROW_COUNT = 4;
const ROW_COUNT_INCREMENT = 20;

export default function FriendMirrorList({
  mirrors,
}: {
  mirrors: readonly FriendMirror[];
}): ReactNode {
  const navigation = useNavigation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  if (mirrors.length === 0) {
    return (
      <Card>
        <EmptyView
          isCompact
          icon={Users}
          title="No mirrors to play yet"
          message="Take on a friend’s mirror, even while they sleep."
          action={{
            label: 'Add friends',
            icon: UserPlus,
            variant: 'secondary',
            onPress: () => navigation.navigate('Friends'),
          }}
        />
      </Card>
    );
  }
  return (
    <>
      <ConnectionHint action="Playing a mirror" />
      <ListGroup>
        {mirrors.slice(0, rowCount).map(mirror => (
          <FriendMirrorRow key={mirror.owner.id} mirror={mirror} />
        ))}
        {mirrors.length > rowCount && (
          <LinkButton
            label="Show more"
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </ListGroup>
    </>
  );
}
