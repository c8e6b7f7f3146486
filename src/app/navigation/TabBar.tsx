import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import House from 'lucide-react-native/icons/house';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import type { TabRoutes } from './routes';

const ICONS: Record<keyof TabRoutes, LucideIcon> = {
  Home: House,
  Record: Video,
  Log: NotebookPen,
  Health: HeartPulse,
  Settings,
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-line bg-panel" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" aria-label="Sections" className="w-full max-w-xl flex-row self-center px-1">
        {state.routes.map(({ key, name, params }, index) => {
          const focused = index === state.index;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={focused}
              onPress={() => navigation.navigate(name, params)}
              className="min-h-[60px] min-w-11 grow items-center justify-center gap-1 active:opacity-60"
            >
              <Icon as={ICONS[name as keyof TabRoutes]} size={22} tone={focused ? 'lime' : 'ink-faint'} />
              <Text
                variant="overline"
                className={cn('min-w-14 text-center tracking-[0.5px]', focused && 'text-lime')}
                // Five names fit a small phone only up to this much growth.
                maxFontSizeMultiplier={1.15}
              >
                {name}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
