import type { ReactNode } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import TextField, { type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'counter' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Shows a counter of code points against this limit. */
  maxCount?: number;
}

/** A `TextField` bound to one string field of a react-hook-form form. */
export default function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  maxCount,
  error,
  ...textFieldProps
}: FormTextFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const value: string = field.value;

  return (
    <TextField
      {...textFieldProps}
      ref={field.ref}
      value={value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? error}
      counter={
        maxCount === undefined
          ? undefined
          : { count: [...value].length, maxCount }
      }
    />
  );
}
