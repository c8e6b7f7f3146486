import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { DRILLS, type DrillCode, type DrillScene } from '@/lib/drills';
import { COLORS } from '@/lib/theme';
import { DashScene, ShootaroundScene, ShuttleScene } from './planScenes';
import { DribbleScene, FreeThrowScene, JuggleScene, JumpScene } from './sideScenes';

const SCENES: Record<DrillScene, ComponentType> = {
  jump: JumpScene,
  dash: DashScene,
  shuttle: ShuttleScene,
  freeThrow: FreeThrowScene,
  shootaround: ShootaroundScene,
  dribble: DribbleScene,
  juggle: JuggleScene,
};

/** Where the phone goes. Screen readers skip it, since the steps below say the same. */
export function SetupDrawing({ drill }: { drill: DrillCode }): ReactElement {
  const Scene = SCENES[DRILLS[drill].guide.scene];
  return (
    <View aria-hidden className="aspect-video overflow-hidden rounded-lg">
      <Svg width="100%" height="100%" viewBox="0 0 320 180" preserveAspectRatio="xMidYMid slice">
        <G fill="none" stroke={COLORS.ink} strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          <Scene />
        </G>
      </Svg>
    </View>
  );
}
