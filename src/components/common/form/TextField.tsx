import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { Input } from '../../ui/input';
import { Field, type FieldProps } from './Field';

export function TextField({ name, label, help, ...input }: FieldProps & TextInputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });
  return (
    <Field label={label} help={help} error={error?.message}>
      <Input
        ref={ref}
        aria-label={label}
        invalid={Boolean(error)}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        {...input}
      />
    </Field>
  );
}

/** Holds the text as it was typed. `parseAmount` or `parseCount` reads it. */
export function NumberField({ decimal, ...props }: FieldProps & { decimal?: boolean }): ReactElement {
  return <TextField inputMode={decimal ? 'decimal' : 'numeric'} autoComplete="off" {...props} />;
}
