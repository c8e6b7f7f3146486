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

/** The focused tab widens to show its name, which the stock bar's equal columns have no room for. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View className="border-t border-border bg-background" style={{ paddingBottom: insets.bottom }}>
      <View role="tablist" aria-label="Sections" className="w-full max-w-xl flex-row self-center px-3 py-1.5">
        {state.routes.map(({ key, name, params }, index) => {
          const focused = index === state.index;
          return (
            <Pressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={focused}
              onPress={() => navigation.navigate(name, params)}
              className={cn(
                'h-11 min-w-11 grow flex-row items-center justify-center gap-2 rounded-full active:opacity-60',
                focused && 'bg-muted',
              )}
            >
              <Icon
                as={ICONS[name as keyof TabRoutes]}
                size={22}
                tone={focused ? 'foreground' : 'muted-foreground'}
              />
              {focused && (
                <Text variant="label" className="font-semibold" maxFontSizeMultiplier={1.3}>
                  {name}
                </Text>
              )}
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
