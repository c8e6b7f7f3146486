import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Toaster } from 'sonner-native';
import { COLORS, FONTS } from '@/lib/theme';
import { Icon } from '../ui/icon';

/** Clears a button above the tab bar, or the shutter. Sideways, the camera has nothing along the bottom. */
const LIFT = { upright: 150, sideways: 16 };

/** The library's own animations do not run on web. */
const FADE = { enter: FadeIn, exit: FadeOut };

const ICONS = { info: <Icon as={Info} tone="ink-soft" />, error: <Icon as={CircleAlert} tone="danger" /> };

const LOOK = {
  style: { backgroundColor: COLORS.control, borderColor: COLORS.edge, borderWidth: 1, borderRadius: 14 },
  error: { borderColor: COLORS.danger },
  titleStyle: { color: COLORS.ink, fontFamily: FONTS.medium, fontWeight: 'normal' },
} as const;

/** A toast has no buttons, so a tap goes to what lies under it. */
function Untouchable({ children }: { children: ReactNode }): ReactElement {
  return (
    <View role="status" pointerEvents="none" className="w-full max-w-xl">
      {children}
    </View>
  );
}

/** At the bottom, where a toast covers neither a title nor the failed-delete banner. */
export function ToastHost(): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <Toaster
      theme="dark"
      position="bottom-center"
      offset={useSafeAreaInsets().bottom + (width > height ? LIFT.sideways : LIFT.upright)}
      animation={FADE}
      visibleToasts={1}
      icons={ICONS}
      toastOptions={LOOK}
      ToastWrapper={Untouchable}
      // On iOS the overlay would hide the rest of the screen from VoiceOver.
      fullWindowOverlay={false}
    />
  );
}
