import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CurrencyOption } from '../../store/api/generated/leagues';
import { useListCurrenciesQuery } from '../../store/api/leagueEndpoints';
import NoMatchesView from '../Feedback/NoMatchesView';
import QueryView from '../Feedback/QueryView';
import OptionRow from '../Input/OptionRow';
import SearchField from '../Input/SearchField';
import ListGroup from '../Layout/ListGroup';
import { filterCurrencies } from './filterCurrencies';

interface CurrencySearchProps {
  selectedCode: string;
  onSelect(currency: CurrencyOption): void;
}

export default function CurrencySearch({
  selectedCode,
  onSelect,
}: CurrencySearchProps): ReactNode {
  const [searchText, setSearchText] = useState('');
  // The unfiltered height is kept, so that the sheet does not drop while the user types.
  const [listHeight, setListHeight] = useState(0);
  const currenciesQuery = useListCurrenciesQuery();

  const renderCurrencies = (currencies: CurrencyOption[]): ReactNode => {
    const matches = filterCurrencies(currencies, searchText, selectedCode);
    if (matches.length === 0) {
      return (
        <NoMatchesView
          title="No currencies found"
          message="Try its name or its three letters."
        />
      );
    }
    return (
      <ListGroup role="radiogroup">
        {matches.map(currency => (
          <OptionRow
            key={currency.code}
            title={currency.name}
            subtitle={currency.code}
            isSelected={currency.code === selectedCode}
            onPress={() => onSelect(currency)}
          />
        ))}
      </ListGroup>
    );
  };

  return (
    <>
      <SearchField
        label="Search currencies"
        value={searchText}
        onChangeText={setSearchText}
      />
      <View style={{ minHeight: listHeight }}>
        <View
          onLayout={event =>
            searchText === '' && setListHeight(event.nativeEvent.layout.height)
          }
        >
          <QueryView
            isInline
            query={currenciesQuery}
            errorTitle="Couldn’t load the currencies"
          >
            {renderCurrencies}
          </QueryView>
        </View>
      </View>
    </>
  );
}
