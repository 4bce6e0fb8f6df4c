import Coins from 'lucide-react-native/icons/coins';
import Globe from 'lucide-react-native/icons/globe';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import CityField from '../City/CityField';
import FieldFooter from '../Input/FieldFooter';
import FormTextField from '../Input/FormTextField';
import SwitchRow from '../Input/SwitchRow';
import ListGroup from '../Layout/ListGroup';
import CurrencyField from './CurrencyField';
import type { LeagueFields, LeagueFormValues } from './leagueForm';

interface LeagueFormFieldsProps {
  form: UseFormReturn<LeagueFormValues, unknown, LeagueFields>;
  isCurrencyLocked: boolean;
}

export default function LeagueFormFields({
  form: { control, setFocus },
  isCurrencyLocked,
}: LeagueFormFieldsProps): ReactNode {
  const buyInIcon = useHasLargeText() ? undefined : Coins;
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="League name"
        icon={Trophy}
        placeholder="Name your game"
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('wholeBuyIn')}
      />
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <FormTextField
            control={control}
            name="wholeBuyIn"
            label="Buy-in"
            icon={buyInIcon}
            selectTextOnFocus
            inputMode="numeric"
            enterKeyHint="done"
            className="flex-1"
          />
          <Controller
            control={control}
            name="currency"
            render={({ field }) => (
              <CurrencyField
                value={field.value}
                isLocked={isCurrencyLocked}
                onChange={field.onChange}
              />
            )}
          />
        </View>
        {isCurrencyLocked && (
          <FieldFooter hint="The first session locked the currency." />
        )}
      </View>
      <Controller
        control={control}
        name="city"
        render={({ field }) => (
          <CityField
            label="City"
            hint="Seasons and months follow this city’s clock."
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="isPublic"
        render={({ field }) => (
          <ListGroup>
            <SwitchRow
              icon={Globe}
              title="Public league"
              subtitle="List it in Find a Table, by city only."
              className="py-1"
              value={field.value}
              onChange={field.onChange}
            />
          </ListGroup>
        )}
      />
    </>
  );
}
