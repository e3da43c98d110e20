import { useController } from 'react-hook-form';

import { TextField } from './TextField';

/** Binds any field with `value`, `onChange` and `error` props to `name` in a react-hook-form `form`. */
export function FormField({ form, name, rules, as: Field = TextField, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name, rules });
  // The ref lets the form focus the first invalid text field.
  const textProps = Field === TextField && { ref: field.ref, onBlur: field.onBlur };
  return (
    <Field
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...textProps}
      {...props}
    />
  );
}
