import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { CameraAccessNotice } from '@/features/record/components/camera/CameraAccessNotice';
import { Screen } from '@/components/common/Screen';
import { DrillPicker } from '@/features/record/components/setup/DrillPicker';
import { SetupCard } from '@/features/record/components/setup/SetupCard';
import { Button } from '@/components/ui/button';
import type { TabRoutes } from '../navigation/routes';

export function RecordScreen({
  navigation: tab,
  route,
}: BottomTabScreenProps<TabRoutes, 'Record'>): ReactElement {
  const navigation = useNavigation();
  const drill = route.params?.drill ?? 'vertical_jump';
  return (
    <Screen
      frame="tab"
      title="Record"
      footer={
        <Button
          label="Open camera"
          icon={Video}
          onPress={() => navigation.navigate('RecordFlow', { drill })}
        />
      }
    >
      <CameraAccessNotice />
      <DrillPicker drill={drill} onChange={(chosen) => tab.setParams({ drill: chosen })} />
      <SetupCard drill={drill} />
    </Screen>
  );
}
