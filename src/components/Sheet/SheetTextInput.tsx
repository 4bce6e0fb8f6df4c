import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ComponentType,
  type ReactNode,
  type Ref,
} from 'react';
import { Keyboard, type TextInput, type TextInputProps } from 'react-native';

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

// It forwards a `TextInput` ref but declares gesture-handler's type for it.
const LibraryInput = BottomSheetTextInput as ComponentType<InputProps>;

/**
 * A sheet moves above the keyboard only for its own input component, and only
 * on a show event. Android sends none while the previous field's keyboard is
 * still up, so `autoFocus` then waits until that keyboard has closed.
 */
export default function SheetTextInput({
  autoFocus = false,
  ref,
  ...inputProps
}: InputProps): ReactNode {
  const inputRef = useRef<TextInput>(null);
  const [isFocusDeferred] = useState(() => autoFocus && Keyboard.isVisible());
  useImperativeHandle<TextInput | null, TextInput | null>(
    ref,
    () => inputRef.current,
    [],
  );

  useEffect(() => {
    if (!isFocusDeferred) {
      return;
    }
    const subscription = Keyboard.addListener('keyboardDidHide', () => {
      subscription.remove();
      inputRef.current?.focus();
    });
    return () => subscription.remove();
  }, [isFocusDeferred]);

  return (
    <LibraryInput
      ref={inputRef}
      autoFocus={autoFocus && !isFocusDeferred}
      {...inputProps}
    />
  );
}
