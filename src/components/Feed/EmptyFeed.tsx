import { useNavigation } from '@react-navigation/native';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import LinkButton from '../Button/LinkButton';
import EmptyView from '../Feedback/EmptyView';

export default function EmptyFeed(): ReactNode {
  const navigation = useNavigation();

  return (
    <EmptyView
      icon={Newspaper}
      title="Quiet table"
      message="Recaps, big wins and bad beats from your leagues and friends show up here."
      action={{
        label: 'Join a league',
        onPress: () => navigation.navigate('JoinLeague'),
      }}
    >
      <LinkButton
        label="Find a Table near you"
        textVariant="body"
        onPress={() => navigation.navigate('FindTable')}
      />
    </EmptyView>
  );
}
