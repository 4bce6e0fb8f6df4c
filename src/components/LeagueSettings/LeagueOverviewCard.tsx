import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { League } from '../../store/api/generated/leagues';
import IconButton from '../Button/IconButton';
import Card from '../Layout/Card';
import LeagueTitle from '../League/LeagueTitle';
import Pill from '../Text/Pill';

export default function LeagueOverviewCard({
  league,
}: {
  league: League;
}): ReactNode {
  const navigation = useNavigation();
  return (
    <Card variant="hero" className="gap-2">
      <View className="flex-row items-center gap-3">
        <LeagueTitle league={league} />
        {league.isCommissioner && (
          <IconButton
            icon={Pencil}
            label="Edit league"
            onPress={() =>
              navigation.navigate('EditLeague', { leagueId: league.id })
            }
          />
        )}
      </View>
      <Pill
        icon={league.isPublic ? Globe : Lock}
        label={league.isPublic ? 'Public' : 'Private'}
        color="highlight"
        className="self-start"
      />
    </Card>
  );
}
