import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';

export function Card({ tinted, className, ...props }: ViewProps & { tinted?: boolean }): ReactElement {
  const surface = tinted ? 'bg-muted' : 'border border-border bg-background';
  return <View className={cn('gap-3 rounded-xl p-4', surface, className)} {...props} />;
}
