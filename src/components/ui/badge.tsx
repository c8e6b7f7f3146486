import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { cn } from '@/lib/cn';
import { Icon } from './icon';
import { Text } from './text';

const SURFACES = {
  solid: 'border-primary bg-primary',
  outline: 'border-input',
  tinted: 'border-muted bg-muted',
};

interface BadgeProps {
  label: string;
  variant?: keyof typeof SURFACES;
  icon?: LucideIcon;
}

export function Badge({ label, variant = 'tinted', icon }: BadgeProps): ReactElement {
  const solid = variant === 'solid';
  // The outer row keeps the pill from stretching in a column.
  return (
    <View className="flex-row">
      <View className={cn('flex-row items-center gap-1 rounded-full border px-2 py-0.5', SURFACES[variant])}>
        {icon && <Icon as={icon} size={12} tone={solid ? 'primary-foreground' : 'foreground'} />}
        <Text className={cn('font-medium text-xs', solid && 'text-primary-foreground')}>{label}</Text>
      </View>
    </View>
  );
}
