import { cva, type VariantProps } from 'class-variance-authority';
import type { ComponentProps, ReactElement } from 'react';
import { Text as NativeText } from 'react-native';
import { cn } from '@/lib/cn';

const textStyle = cva('font-normal text-foreground', {
  variants: {
    variant: {
      title: 'font-semibold text-3xl tracking-tight',
      heading: 'font-semibold text-xl tracking-tight',
      body: 'text-base',
      strong: 'font-semibold text-base',
      label: 'font-medium text-sm',
      help: 'text-sm text-muted-foreground',
      error: 'text-sm text-destructive',
      value: 'font-semibold text-3xl tracking-tight',
    },
  },
});

type Variant = NonNullable<VariantProps<typeof textStyle>['variant']>;
type TextProps = ComponentProps<typeof NativeText> & { variant?: Variant };

// Type that is already large grows less, so that a word or a number still fits on one line.
const LARGE_TYPE_GROWTH = 1.4;

const VARIANT_PROPS: Partial<Record<Variant, TextProps & { 'aria-level'?: number }>> = {
  title: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: LARGE_TYPE_GROWTH },
  heading: { role: 'heading', 'aria-level': 2 },
  error: { role: 'alert' },
  value: { style: { fontVariant: ['tabular-nums'] }, maxFontSizeMultiplier: LARGE_TYPE_GROWTH },
};

export function Text({ variant = 'body', className, ...props }: TextProps): ReactElement {
  return (
    <NativeText className={cn(textStyle({ variant }), className)} {...VARIANT_PROPS[variant]} {...props} />
  );
}
