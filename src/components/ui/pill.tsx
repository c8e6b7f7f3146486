import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { COLORS, type ColorName } from '@/lib/theme';
import { Icon } from './icon';
import { Text } from './text';

interface Look {
  surface: string;
  tone: ColorName;
  iconTone?: ColorName;
}

const LOOKS = {
  plain: { surface: 'border-control bg-control', tone: 'ink-soft' },
  outline: { surface: 'border-edge', tone: 'ink-soft' },
  seal: { surface: 'border-control bg-control', tone: 'ink', iconTone: 'lime' },
  gain: { surface: 'border-lime-wash bg-lime-wash', tone: 'lime' },
  doubt: { surface: 'border-dashed border-ink-faint', tone: 'ink' },
} satisfies Record<string, Look>;

interface PillProps {
  label: string;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
}

/** A word or a change, beside what it describes. */
export function Pill({ label, variant = 'plain', icon }: PillProps): ReactElement {
  const { surface, tone, iconTone = tone }: Look = LOOKS[variant];
  // The outer row keeps the pill from stretching in a column.
  return (
    <View className="max-w-full flex-row">
      <View className={cn('shrink flex-row items-center gap-1 rounded-xl border px-2 py-0.5', surface)}>
        {icon && <Icon as={icon} size={13} tone={iconTone} />}
        <Text variant="figure" className="shrink text-xs" style={{ color: COLORS[tone] }}>
          {label}
        </Text>
      </View>
    </View>
  );
}
