import type { ReactElement } from 'react';
import { Button, type ButtonProps } from './ui/button';
import { Card } from './ui/card';
import { Text } from './ui/text';

interface EmptyStateProps {
  title: string;
  help: string;
  action?: ButtonProps;
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ title, help, action }: EmptyStateProps): ReactElement {
  return (
    <Card tinted className="gap-2 p-5">
      <Text variant="heading">{title}</Text>
      <Text className="text-muted-foreground">{help}</Text>
      {action && <Button className="mt-2" {...action} />}
    </Card>
  );
}
