import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { cn } from '@/lib/cn';

interface PressProps {
  disabled?: boolean;
  onPress?: () => void;
}

export function CameraButton({
  label,
  icon: Glyph,
  ...press
}: PressProps & { label: string; icon: LucideIcon }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        'h-12 w-12 items-center justify-center rounded-full bg-white/15 active:opacity-60',
        press.disabled && 'opacity-40',
      )}
      {...press}
    >
      <Glyph aria-hidden color="white" size={22} />
    </Pressable>
  );
}

export function ShutterButton({ label, ...press }: PressProps & { label: string }): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={cn(
        'h-[72px] w-[72px] items-center justify-center rounded-full border-4 border-white active:opacity-70',
        press.disabled && 'opacity-40',
      )}
      {...press}
    >
      <View
        className={cn('bg-recording', label === 'Record' ? 'h-14 w-14 rounded-full' : 'h-7 w-7 rounded-md')}
      />
    </Pressable>
  );
}
