import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { cn } from '@/lib/cn';
import { Text } from '../ui/text';

function Bubble({ message, failed }: { message?: string; failed?: boolean }): ReactElement | null {
  if (!message) return null;
  return (
    <View
      role="status"
      className={cn(
        'pointer-events-none mx-5 rounded-xl px-4 py-3',
        failed ? 'bg-destructive' : 'bg-primary',
      )}
    >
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

/** Clears a button above the tab bar, or the shutter. Sideways, the camera has nothing along the bottom. */
const LIFT = { upright: 140, sideways: 16 };

/** At the bottom, where a toast covers neither a title nor the failed-delete banner. */
export function ToastHost(): ReactElement {
  const { width, height } = useWindowDimensions();
  const offset = useSafeAreaInsets().bottom + (width > height ? LIFT.sideways : LIFT.upright);
  // A toast rests below the edge, where a browser would otherwise make room for it.
  return (
    <View pointerEvents="box-none" className="absolute inset-0 overflow-hidden">
      <Toast config={BUBBLES} type="info" position="bottom" bottomOffset={offset} />
    </View>
  );
}
