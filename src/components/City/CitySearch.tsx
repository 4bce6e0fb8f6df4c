import { skipToken } from '@reduxjs/toolkit/query';
import clsx from 'clsx';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useSearchCitiesQuery } from '../../store/api/accountEndpoints';
import type { City } from '../../store/api/generated/cities';
import EmptyView from '../Feedback/EmptyView';
import NoMatchesView from '../Feedback/NoMatchesView';
import QueryView from '../Feedback/QueryView';
import SearchField from '../Input/SearchField';
import ListGroup from '../Layout/ListGroup';
import ListRow from '../Layout/ListRow';

interface CitySearchProps {
  onSelect(city: City): void;
}

export default function CitySearch({ onSelect }: CitySearchProps): ReactNode {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
  const citiesQuery = useSearchCitiesQuery(query ? { query } : skipToken);
  // `data` keeps the previous search's cities, which must not hide a failure.
  const data = citiesQuery.error ? citiesQuery.currentData : citiesQuery.data;
  const hasPromptOrError = !query || (citiesQuery.error !== undefined && !data);

  const renderCities = (cities: City[]): ReactNode =>
    cities.length === 0 ? (
      <NoMatchesView
        title="No cities found"
        message="Check the spelling, or try a town nearby."
      />
    ) : (
      <ListGroup>
        {cities.map(city => (
          <ListRow
            key={city.id}
            icon={MapPin}
            title={city.name}
            subtitle={[city.region, city.country].filter(Boolean).join(', ')}
            hasChevron={false}
            onPress={() => onSelect(city)}
          />
        ))}
      </ListGroup>
    );

  return (
    <>
      <SearchField
        autoFocus
        label="Search cities"
        autoCapitalize="words"
        value={text}
        onChangeText={setText}
      />
      {/* The height of seven rows, so that the field stays put as results arrive. */}
      <View className="min-h-[414px]">
        <View className={clsx(hasPromptOrError && 'pt-4')}>
          {query ? (
            <QueryView
              isInline
              query={{ ...citiesQuery, data }}
              errorTitle="Couldn’t search cities"
            >
              {renderCities}
            </QueryView>
          ) : (
            <EmptyView
              isCompact
              icon={MapPin}
              title="Type a city’s name"
              message="Only the city is kept, never an address."
            />
          )}
        </View>
      </View>
    </>
  );
}
