import type { ComponentProps, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { cn } from '@/lib/cn';
import { COLORS } from '@/lib/theme';

type InputProps = ComponentProps<typeof TextInput> & React.RefAttributes<TextInput> & { invalid?: boolean };

export function Input({ invalid, className, ...props }: InputProps): ReactElement {
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={COLORS['ink-faint']}
      selectionColor={COLORS.lime}
      keyboardAppearance="dark"
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn(
        // A size without a line height, which would push the text off centre on iOS.
        'min-h-12 rounded-lg border bg-panel px-3 py-2 font-normal text-[16px] text-ink',
        invalid ? 'border-danger' : 'border-edge',
        props.multiline && 'min-h-24',
        className,
      )}
      {...props}
    />
  );
}
