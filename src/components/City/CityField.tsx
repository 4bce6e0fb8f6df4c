import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import type { City } from '../../store/api/generated/cities';
import PickerField from '../Input/PickerField';
import Sheet from '../Sheet/Sheet';
import CitySearch from './CitySearch';

interface CityFieldProps {
  label: string;
  isLabelHidden?: boolean;
  value: City | null;
  onChange(city: City): void;
  error?: string;
  hint?: string;
}

/** Picks a city from the server's list, so an address cannot be entered. */
export default function CityField({
  value,
  onChange,
  ...fieldProps
}: CityFieldProps): ReactNode {
  const [isSearching, setIsSearching] = useState(false);

  const handleSelect = (city: City): void => {
    setIsSearching(false);
    onChange(city);
  };

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={MapPin}
        text={value && `${value.name}, ${value.region || value.country}`}
        placeholder="Choose a city"
        onPress={() => setIsSearching(true)}
      />
      <Sheet
        isOpen={isSearching}
        title={fieldProps.label}
        onClose={() => setIsSearching(false)}
      >
        <CitySearch onSelect={handleSelect} />
      </Sheet>
    </>
  );
}
