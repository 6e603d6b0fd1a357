import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Turns the resolver's message, often a key, into the reader's words. */
  describeError?: (message: string) => string;
}

/** A Field bound to react-hook-form. Move between fields with the form's `setFocus`. */
export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  describeError = String,
  error,
  ...rest
}: Props<Values, Output>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={String(field.value ?? '')}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={error ?? (fieldState.error && describeError(fieldState.error.message ?? ''))}
          {...rest}
        />
      )}
    />
  );
}
