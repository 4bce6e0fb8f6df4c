import type { Currency } from '@homefelt/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import PickerField from '../Input/PickerField';
import Sheet from '../Sheet/Sheet';
import CurrencySearch from './CurrencySearch';

interface CurrencyFieldProps {
  value: Currency;
  /** True once the league has a session. */
  isLocked: boolean;
  onChange(currency: Currency): void;
}

export default function CurrencyField({
  value,
  isLocked,
  onChange,
}: CurrencyFieldProps): ReactNode {
  const unlockedIcon = useHasLargeText() ? undefined : Banknote;
  const [isSearching, setIsSearching] = useState(false);

  const handleSelect = ({ code, exponent }: Currency): void => {
    setIsSearching(false);
    onChange({ code, exponent });
  };

  return (
    <View className="flex-1">
      <PickerField
        label="Currency"
        icon={isLocked ? Lock : unlockedIcon}
        text={value.code}
        isDisabled={isLocked}
        onPress={() => setIsSearching(true)}
      />
      <Sheet
        isOpen={isSearching}
        title="Currency"
        subtitle="Pick a common one, or search."
        onClose={() => setIsSearching(false)}
      >
        <CurrencySearch selectedCode={value.code} onSelect={handleSelect} />
      </Sheet>
    </View>
  );
}
