import { cva } from 'class-variance-authority';
import type { LucideIcon } from 'lucide-react-native';
import type { ComponentProps, ReactElement } from 'react';
import { ActivityIndicator, Pressable } from 'react-native';
import { cn } from '@/lib/cn';
import { COLORS, type ColorName } from '@/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

const buttonStyle = cva('min-h-12 flex-row items-center justify-center gap-2 rounded-xl px-4 py-2', {
  variants: {
    variant: {
      primary: 'min-h-[52px] bg-lime active:opacity-80',
      secondary: 'bg-control active:opacity-70',
      outline: 'border border-line bg-panel active:bg-control',
      ghost: 'active:bg-control',
      destructive: 'bg-danger active:opacity-80',
      destructiveOutline: 'border border-line bg-panel active:bg-control',
    },
  },
});

const CONTENT_TONES = {
  primary: 'on-lime',
  secondary: 'ink',
  outline: 'ink',
  ghost: 'ink',
  destructive: 'on-danger',
  destructiveOutline: 'danger',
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
  const color = COLORS[tone];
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
        <Text className="shrink text-center font-semibold" style={{ color }}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}
