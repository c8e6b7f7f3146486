import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { cn } from '@/lib/cn';
import { useThemeColors, type ColorName } from '@/lib/react/theme';
import { Icon } from './icon';
import { Text } from './text';

const buttonStyle = cva('min-h-12 flex-row items-center justify-center gap-2 rounded-lg px-4 py-2', {
  variants: {
    variant: {
      primary: 'bg-primary active:opacity-80',
      secondary: 'bg-muted active:opacity-70',
      outline: 'border border-border bg-background active:bg-muted',
      ghost: 'active:bg-muted',
      destructive: 'bg-destructive active:opacity-80',
      destructiveOutline: 'border border-border bg-background active:bg-muted',
    },
  },
});

const CONTENT_TONES = {
  primary: 'primary-foreground',
  secondary: 'foreground',
  outline: 'foreground',
  ghost: 'foreground',
  destructive: 'destructive-foreground',
  destructiveOutline: 'destructive',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<ComponentProps<typeof Pressable>, 'children'> {
  label: string;
  variant?: keyof typeof CONTENT_TONES;
  icon?: LucideIcon;
  /** Shows the icon alone; the label is still read out. */
  iconOnly?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  iconOnly,
  busy,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const tone = CONTENT_TONES[variant];
  const color = useThemeColors()[tone];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      className={cn(buttonStyle({ variant }), iconOnly && 'w-12 px-0', disabled && 'opacity-40', className)}
      {...props}
    >
      {busy ? <ActivityIndicator aria-hidden color={color} /> : icon && <Icon as={icon} tone={tone} />}
      {!iconOnly && (
        <Text className="shrink text-center font-medium" style={{ color }}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
