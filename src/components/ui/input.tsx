import type { ComponentProps, ReactElement } from 'react';
import { TextInput } from 'react-native';
import { cn } from '@/lib/cn';
import { useThemeColors } from '@/lib/react/theme';

type InputProps = ComponentProps<typeof TextInput> & React.RefAttributes<TextInput> & { invalid?: boolean };

export function Input({ invalid, className, ...props }: InputProps): ReactElement {
  return (
    <TextInput
      aria-invalid={invalid}
      placeholderTextColor={useThemeColors()['muted-foreground']}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      className={cn(
        // A size without a line height, which would push the text off centre on iOS.
        'min-h-12 rounded-lg border bg-background px-3 py-2 font-normal text-[16px] text-foreground',
        invalid ? 'border-destructive' : 'border-input',
        props.multiline && 'min-h-24',
        className,
      )}
      {...props}
    />
  );
}
