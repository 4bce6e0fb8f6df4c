import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react-native';
import { useContext, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../theme/colors';
import { fontSizes, MAX_FONT_SCALE, sizes } from '../../theme/metrics';
import { IsInSheetContext } from '../Sheet/IsInSheetContext';
import SheetTextInput, { type InputProps } from '../Sheet/SheetTextInput';
import AppText from '../Text/AppText';
import FieldFooter, { type CharacterCounter } from './FieldFooter';

export interface TextFieldProps extends InputProps {
  label: string;
  /** Leaves `label` to screen readers only. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  error?: string;
  hint?: ReactNode;
  counter?: CharacterCounter;
  /** Rendered inside the field, before the text. */
  left?: ReactNode;
  /** Rendered inside the field, after the text. */
  right?: ReactNode;
}

export default function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  error,
  hint,
  counter,
  left,
  right,
  className,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const validBorderClass = isFocused ? 'border-brandText' : 'border-outline';

  return (
    <View className={clsx('gap-1.5', className)}>
      {!isLabelHidden && (
        <AppText variant="caption" weight="semibold">
          {label}
        </AppText>
      )}
      <View
        className={clsx(
          'flex-row items-center gap-3 rounded-field border bg-card px-4',
          error ? 'border-loss' : validBorderClass,
          inputProps.editable === false && 'opacity-60',
        )}
      >
        {Icon && <Icon size={20} color={colors.foregroundMuted} />}
        {left}
        <Input
          aria-label={label}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.foregroundSubtle}
          selectionColor={colors.brandText}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            style,
          ]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {right}
      </View>
      <FieldFooter error={error} hint={hint} counter={counter} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.mainButton - 2,
    padding: 0,
    color: colors.foreground,
    fontSize: fontSizes.body.fontSize,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 120, paddingVertical: 14, textAlignVertical: 'top' },
});
