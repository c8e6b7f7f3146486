import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { cn } from '@/lib/cn';
import { Text } from './ui/text';

function Bubble({ message, failed }: { message?: string; failed?: boolean }): ReactElement | null {
  if (!message) return null;
  return (
    <View role="status" className={cn('mx-5 rounded-xl px-4 py-3', failed ? 'bg-destructive' : 'bg-primary')}>
      <Text variant="label" className={failed ? 'text-destructive-foreground' : 'text-primary-foreground'}>
        {message}
      </Text>
    </View>
  );
}

const BUBBLES: ToastConfig = {
  info: ({ text1 }) => <Bubble message={text1} />,
  error: ({ text1 }) => <Bubble message={text1} failed />,
};

export function ToastHost(): ReactElement {
  return <Toast config={BUBBLES} type="info" topOffset={useSafeAreaInsets().top + 8} />;
}
