import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { View } from 'react-native';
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
      <View className="flex-row gap-3">
        <ActionButton
          label="Join by code"
          variant="secondary"
          size="compact"
          className="flex-1"
          onPress={() => navigation.navigate('JoinLeague')}
        />
        <ActionButton
          label="Find a Table"
          variant="secondary"
          size="compact"
          className="flex-1"
          onPress={() => navigation.navigate('FindTable')}
        />
      </View>
    </EmptyView>
  );
}
