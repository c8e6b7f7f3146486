import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';

export const CARD_CLASSES = 'rounded-xl border border-line bg-panel p-4';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={cn(CARD_CLASSES, 'gap-3', className)} {...props} />;
}
