import { SIGN_IN_CODE_LENGTH } from '@homefelt/domain';
import clsx from 'clsx';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import AppText from '../Text/AppText';
import ErrorText from '../Text/ErrorText';
import { extractCode } from './extractCode';

interface CodeFieldProps {
  value: string;
  onChange(code: string): void;
  error?: string;
  /** False when `error` is not about the code, such as a lost connection. */
  isInvalid: boolean;
}

/** One invisible input over six boxes, so that paste and autofill work. */
export default function CodeField({
  value,
  onChange,
  error,
  isInvalid,
}: CodeFieldProps): ReactNode {
  const getBorderClass = (digitIndex: number): string => {
    if (isInvalid) {
      return 'border-loss';
    }
    return digitIndex === value.length ? 'border-brandText' : 'border-outline';
  };

  return (
    <View className="gap-3">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, digitIndex) => (
            <View
              key={digitIndex}
              className={clsx(
                'h-[60px] flex-1 items-center justify-center rounded-field border bg-card',
                getBorderClass(digitIndex),
              )}
            >
              <AppText variant="title" weight="bold" isTabular>
                {value[digitIndex]}
              </AppText>
            </View>
          ))}
        </View>
        <TextInput
          aria-label="Sign-in code"
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          // Hides the caret. `caretHidden` would also disable the Paste menu.
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
          value={value}
          onChangeText={text => onChange(extractCode(text))}
        />
      </View>
      <ErrorText message={error} className="text-center" />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
