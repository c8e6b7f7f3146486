import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import type { DrillCode } from '@/lib/drills';
import { useThemeColors } from '@/lib/react/theme';
import { DashScene, ShootaroundScene, ShuttleScene } from './planScenes';
import { DribbleScene, FreeThrowScene, JuggleScene, JumpScene } from './sideScenes';

const SCENES: Record<DrillCode, ComponentType> = {
  vertical_jump: JumpScene,
  dash_10m: DashScene,
  shuttle_5105: ShuttleScene,
  free_throws: FreeThrowScene,
  shootaround: ShootaroundScene,
  freestyle_dribble: DribbleScene,
  juggles: JuggleScene,
};

/** Where the phone goes. Screen readers skip it, since the steps below say the same. */
export function SetupDrawing({ drill }: { drill: DrillCode }): ReactElement {
  const Scene = SCENES[drill];
  const ink = useThemeColors().foreground;
  return (
    <View aria-hidden className="aspect-video overflow-hidden rounded-lg">
      <Svg width="100%" height="100%" viewBox="0 0 320 180" preserveAspectRatio="xMidYMid slice">
        <G fill="none" stroke={ink} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
