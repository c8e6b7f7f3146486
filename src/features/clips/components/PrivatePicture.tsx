import { useEffect, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { cn } from '@/lib/cn';
import { useAppState } from '@/lib/react/useAppState';
import { hideFromAppSwitcher } from '@/services/camera/appSwitcher';

/** Wraps every preview, clip and still, so that the app switcher's snapshot never holds a frame. */
export function PrivatePicture({ children, className, ...props }: ViewProps): ReactElement {
  const appState = useAppState();
  useEffect(hideFromAppSwitcher, []);
  return (
    <View className={cn('overflow-hidden bg-black', className)} {...props}>
      {children}
      {(appState === 'inactive' || appState === 'background') && (
        <View testID="picture-cover" className="absolute inset-0 z-50 bg-black" />
      )}
    </View>
  );
}
