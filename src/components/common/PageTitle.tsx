import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui/text';

export interface PageTitleProps {
  title: string;
  /** A short line above the title, such as the date. */
  overline?: string;
  /** A button or a pill at the right. */
  aside?: ReactNode;
}

export function PageTitle({ title, overline, aside }: PageTitleProps): ReactElement {
  return (
    <View className="flex-row flex-wrap items-end justify-between gap-2">
      <View className="shrink gap-0.5">
        {overline && <Text variant="overline">{overline}</Text>}
        <Text variant="title">{title}</Text>
      </View>
      {aside && <View className="pb-1">{aside}</View>}
    </View>
  );
}
