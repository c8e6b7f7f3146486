import { cva, type VariantProps } from 'class-variance-authority';
import { createContext, use, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { cn } from '@/lib/cn';

const textStyle = cva('font-normal text-ink', {
  variants: {
    variant: {
      title: 'font-extrabold text-[28px] leading-[34px] tracking-[-0.4px]',
      heading: 'font-semibold text-lg leading-6 tracking-[-0.2px]',
      plain: 'text-base',
      strong: 'font-semibold text-base',
      label: 'font-medium text-sm',
      help: 'text-sm text-ink-faint',
      error: 'text-sm text-danger',
      /** Names a figure or a section. */
      overline: 'font-mono text-[11px] uppercase leading-4 tracking-[1.1px] text-ink-faint',
      /** A number in a row, a table or a tile. */
      figure: 'font-mono text-base',
      /** The one number that a screen or a card is about. */
      value: 'font-extrabold text-[32px] leading-[38px] tracking-[-0.2px]',
    },
  },
});

type Variant = NonNullable<VariantProps<typeof textStyle>['variant']>;
type TextProps = ComponentProps<typeof NativeText> & { variant?: Variant };

/** For type that is already large, or that cannot scroll, so that a word or a number still fits. */
export const LIMITED_GROWTH = 1.4;

const MostGrowth = createContext<number | undefined>(undefined);

/** Limits the growth of text that must stay in sight, as a bar's or a dialog's buttons must. */
export function PinnedText({ children }: { children: ReactNode }): ReactElement {
  return <MostGrowth value={LIMITED_GROWTH}>{children}</MostGrowth>;
}

const VARIANT_PROPS: Partial<Record<Variant, TextProps & { 'aria-level'?: number }>> = {
  title: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: LIMITED_GROWTH },
  heading: { role: 'heading', 'aria-level': 2 },
  error: { role: 'alert' },
  value: { maxFontSizeMultiplier: LIMITED_GROWTH },
};

export function Text({ variant = 'plain', className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={cn(textStyle({ variant }), className)}
      maxFontSizeMultiplier={use(MostGrowth)}
      {...VARIANT_PROPS[variant]}
      {...props}
    />
  );
}
