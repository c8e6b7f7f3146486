import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Segments, type ChoiceProps } from '../../ui/segments';
import { Select } from '../../ui/select';
import { Field, type FieldProps } from './Field';

interface ChoiceFieldProps extends FieldProps, Pick<ChoiceProps<string>, 'options'> {
  /** Shows the options side by side, in place of the platform's picker. */
  segmented?: boolean;
}

export function ChoiceField({ name, label, help, options, segmented }: ChoiceFieldProps): ReactElement {
  const { field, fieldState } = useController({ name });
  const Control = segmented ? Segments<string> : Select<string>;
  return (
    <Field label={label} help={help} error={fieldState.error?.message}>
      <Control label={label} options={options} value={field.value} onChange={field.onChange} />
    </Field>
  );
}
