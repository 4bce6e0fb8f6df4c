import type { Currency } from '@homefelt/domain';
import Banknote from 'lucide-react-native/icons/banknote';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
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
  const isNarrow = useIsNarrow();
  const [isSearching, setIsSearching] = useState(false);

  const handleSelect = ({ code, exponent }: Currency): void => {
    setIsSearching(false);
    onChange({ code, exponent });
  };

  return (
    <View className="flex-1">
      <PickerField
        label="Currency"
        icon={isNarrow ? undefined : Banknote}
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
