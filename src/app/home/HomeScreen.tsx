import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { WhenRead } from '@/components/common/WhenRead';
import { Button } from '@/components/ui/button';
import { RestoreOffer } from '@/features/backup/components/RestoreOffer';
import { DrillCard } from '@/features/progress/components/DrillCard';
import { useDrillsProgress } from '@/features/progress/hooks/useProgress';
import { formatDay } from '@/lib/calendar';
import { useCurrentDay } from '@/lib/react/useAppState';

export function HomeScreen(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Screen frame="tab" title="Progress" overline={formatDay(useCurrentDay())}>
      <WhenRead query={useDrillsProgress()}>
        {(drills) =>
          drills.length === 0 ? (
            <EmptyState
              title="No drills yet — record your first"
              help="Prop up your phone, do the drill, and get a measured result."
            >
              <Button
                label="Record a drill"
                icon={Video}
                onPress={() => navigate('Tabs', { screen: 'Record' })}
              />
            </EmptyState>
          ) : (
            <View className="gap-2">
              {drills.map((progress) => (
                <DrillCard
                  key={progress.drill}
                  {...progress}
                  onPress={() => navigate('DrillHistory', { drill: progress.drill })}
                />
              ))}
            </View>
          )
        }
      </WhenRead>
      <RestoreOffer />
    </Screen>
  );
}
