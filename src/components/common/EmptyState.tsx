import { Children, type ReactElement, type ReactNode } from 'react';
import { cn } from '@/lib/cn';
import { Card } from '../ui/card';
import { Text } from '../ui/text';

interface EmptyStateProps {
  title: string;
  help: string;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ title, help, children }: EmptyStateProps): ReactElement {
  return (
    <Card className="gap-2 p-5">
      <Text variant="heading">{title}</Text>
      <Text className={cn('text-ink-soft', Children.toArray(children).length > 0 && 'mb-2')}>{help}</Text>
      {children}
    </Card>
  );
}
