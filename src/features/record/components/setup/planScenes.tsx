import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { Ball, Cone, Faint, FieldOfView, Label, Phone } from './drawingParts';
import { STAND_BACK } from '@/lib/drills';
import { roughDistance } from '@/lib/units';

/** From above: the phone stands back from the middle of a lane that ends in two cones. */
function Lane(): ReactElement {
  return (
    <>
      <FieldOfView d="M160 156L0 56V0H320V56z" />
      <Faint d="M52 26v32M268 26v32" />
      <Cone x={52} y={74} />
      <Cone x={268} y={74} />
      <Faint d="M160 84v62" dashed />
      <Label x={180} y={114}>
        {roughDistance(STAND_BACK.run, useUnits().units)}
      </Label>
      <Phone x={160} y={160} turn={90} />
    </>
  );
}

export function DashScene(): ReactElement {
  return (
    <>
      <Lane />
      <Label x={52} y={19}>
        Start
      </Label>
      <Label x={268} y={19}>
        Finish
      </Label>
      <Label x={160} y={34}>
        10 m
      </Label>
      <Circle cx={44} cy={44} r={5} />
      <Path d="M50 44H290m-7 -6l7 6l-7 6" />
    </>
  );
}

export function ShuttleScene(): ReactElement {
  return (
    <>
      <Lane />
      <Faint d="M160 26v32" />
      <Cone x={160} y={74} />
      <Label x={160} y={16}>
        Start and finish
      </Label>
      <Label x={106} y={73}>
        5 yd
      </Label>
      <Label x={214} y={73}>
        5 yd
      </Label>
      <Circle cx={160} cy={30} r={4} />
      <Path d="M165 30h97a6 6 0 0 1 0 12H58a6 6 0 0 0 0 12H182m-6 -5l6 5l-6 5" />
    </>
  );
}

export function ShootaroundScene(): ReactElement {
  return (
    <>
      <FieldOfView d="M214 156L0 110V0H300z" />
      <Faint d="M24 14H296M138 14v58h44v-58M138 72a22 22 0 0 0 44 0" />
      <Path d="M70 14v22a90 82 0 0 0 180 0v-22" />
      <Path d="M147 21h26" strokeWidth={3} />
      <Circle cx={160} cy={30} r={7} />
      <Faint d="M78 92L150 38" dashed />
      <Ball kind="basketball" x={68} y={99} />
      <Phone x={216} y={160} turn={66} />
      <Label x={110} y={166}>
        Behind the line
      </Label>
    </>
  );
}
