import type { ComponentProps, ReactElement } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
  type UseControllerProps,
} from 'react-hook-form';

import { TextField } from './TextField';

type FormFieldProps<Values extends FieldValues> = ComponentProps<typeof TextField> &
  Pick<UseControllerProps<Values, FieldPathByValue<Values, string>>, 'control' | 'name' | 'rules'>;

/** A `TextField` bound to a string field of a react-hook-form form. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  rules,
  ...textFieldProps
}: FormFieldProps<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });
  return (
    <TextField
      {...textFieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}
