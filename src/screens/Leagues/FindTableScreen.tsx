import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import CityField from '../../components/City/CityField';
import ConnectionHint from '../../components/Feedback/ConnectionHint';
import EmptyView from '../../components/Feedback/EmptyView';
import QueryView from '../../components/Feedback/QueryView';
import PagedList, { CARDS_PER_SCREEN } from '../../components/Layout/PagedList';
import ScreenHeader from '../../components/Layout/ScreenHeader';
import ScreenLayout from '../../components/Layout/ScreenLayout';
import PublicLeagueCard from '../../components/League/PublicLeagueCard';
import PublicLeagueSkeletons from '../../components/League/PublicLeagueSkeletons';
import { useAccount } from '../../hooks/useAccount';
import type { ScreenProps } from '../../navigation/rootStack';
import type { City } from '../../store/api/generated/leagues';
import { usePublicLeaguePagesInfiniteQuery } from '../../store/api/leagueEndpoints';

export default function FindTableScreen({
  navigation,
}: ScreenProps<'FindTable'>): ReactNode {
  const { profile } = useAccount();
  const [searchedCity, setSearchedCity] = useState<City | null>(null);
  const city = searchedCity ?? profile.city;
  const leaguesQuery = usePublicLeaguePagesInfiniteQuery({ cityId: city.id });

  return (
    <ScreenLayout
      header={
        <ScreenHeader title="Find a Table" subtitle="Public leagues, by city" />
      }
    >
      <View className="gap-2 px-5 pb-3">
        <CityField
          isLabelHidden
          label="City"
          value={city}
          onChange={setSearchedCity}
        />
        <ConnectionHint action="Requesting a seat" />
      </View>
      <QueryView
        // `data` would keep the previous city's leagues while the next ones load.
        query={{ ...leaguesQuery, data: leaguesQuery.currentData }}
        errorTitle="Couldn’t load the leagues"
        skeleton={<PublicLeagueSkeletons />}
      >
        {({ pages }) => (
          <PagedList
            initialNumToRender={CARDS_PER_SCREEN}
            data={pages.flatMap(page => page.items)}
            keyExtractor={league => league.id}
            renderItem={({ item }) => <PublicLeagueCard league={item} />}
            paging={leaguesQuery}
            onRefresh={leaguesQuery.refetch}
            empty={
              <EmptyView
                icon={MapPin}
                title={`No tables in ${city.name} yet`}
                message="Try a city nearby, or start your own."
                action={{
                  label: 'Create a league',
                  icon: Plus,
                  onPress: () => navigation.navigate('CreateLeague', { city }),
                }}
              />
            }
          />
        )}
      </QueryView>
    </ScreenLayout>
  );
}
