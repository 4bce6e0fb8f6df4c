import clsx from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { City } from '../../store/api/generated/cities';
import { colors } from '../../theme/colors';
import FieldFooter from '../Input/FieldFooter';
import Sheet from '../Sheet/Sheet';
import AppText from '../Text/AppText';
import CitySearch from './CitySearch';

const PLACEHOLDER = 'Choose a city';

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
  label,
  isLabelHidden = false,
  value,
  onChange,
  error,
  hint,
}: CityFieldProps): ReactNode {
  const [isSearching, setIsSearching] = useState(false);
  const text = value
    ? `${value.name}, ${value.region || value.country}`
    : PLACEHOLDER;

  const handleSelect = (city: City): void => {
    setIsSearching(false);
    onChange(city);
  };

  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <AppText variant="caption" weight="semibold">
          {label}
        </AppText>
      )}
      <Pressable
        role="button"
        aria-label={`${label}: ${text}`}
        onPress={() => setIsSearching(true)}
        className={clsx(
          'min-h-[54px] flex-row items-center gap-3 rounded-field border bg-card px-4 active:opacity-70',
          error ? 'border-loss' : 'border-outline',
        )}
      >
        <MapPin size={20} color={colors.foregroundMuted} />
        <AppText
          color={value ? 'foreground' : 'foregroundSubtle'}
          numberOfLines={1}
          className="flex-1"
        >
          {text}
        </AppText>
        <ChevronDown size={18} color={colors.foregroundSubtle} />
      </Pressable>
      <FieldFooter error={error} hint={hint} />
      <Sheet
        isOpen={isSearching}
        title={label}
        onClose={() => setIsSearching(false)}
      >
        <CitySearch onSelect={handleSelect} />
      </Sheet>
    </View>
  );
}
