import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './momentInputProps';

type MomentFieldProps = FieldProps & Pick<MomentInputProps, 'mode' | 'startAt'>;

/** A date up to today, held as YYYY-MM-DD, or a time, held as HH:mm. Blank until one is chosen. */
export function MomentField({ name, label, help, ...input }: MomentFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  return (
    <Field label={label} help={help} error={fieldState.error?.message}>
      <MomentInput
        label={label}
        value={field.value}
        invalid={fieldState.invalid}
        onChange={field.onChange}
        {...input}
      />
    </Field>
  );
}
