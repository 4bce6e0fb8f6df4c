import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import IconButton from '../Button/IconButton';
import TextField, { type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText(text: string): void;
}

export default function SearchField(props: SearchFieldProps): ReactNode {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={label}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      right={
        value !== '' && (
          <IconButton
            icon={X}
            label="Clear"
            variant="plain"
            color="foregroundMuted"
            className="-mr-3"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
