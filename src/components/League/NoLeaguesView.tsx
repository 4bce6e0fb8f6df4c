import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import ActionButton from '../Button/ActionButton';
import EmptyView from '../Feedback/EmptyView';

export default function NoLeaguesView(): ReactNode {
  const navigation = useNavigation();
  return (
    <EmptyView
      icon={Trophy}
      title="No leagues yet"
      message="Start one for your home game, or take a seat in someone else’s."
    >
      <ActionButton
        label="Create a league"
        icon={Plus}
        onPress={() => navigation.navigate('CreateLeague')}
      />
      <ActionButton
        label="Join by code"
        icon={Ticket}
        variant="secondary"
        onPress={() => navigation.navigate('JoinLeague')}
      />
      <ActionButton
        label="Find a Table"
        icon={MapPin}
        variant="secondary"
        onPress={() => navigation.navigate('FindTable')}
      />
    </EmptyView>
  );
}
