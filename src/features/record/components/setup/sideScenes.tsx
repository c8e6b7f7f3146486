import type { ReactElement, ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { useUnits } from '@/features/settings/hooks/UnitsContext';
import { Athlete, Ball, Faint, FieldOfView, Label, Phone } from './drawingParts';
import { STAND_BACK } from '@/lib/drills';
import { roughDistance } from '@/lib/units';

/** An upright phone on a box, looking at one athlete. */
function CloseUp({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <FieldOfView d="M50 106L190 0H320V150H150z" />
      <Faint d="M14 150H306M28 150v-18h28v18" />
      <Phone x={42} y={116} />
      <Faint d="M42 162v8m0 -4h70m48 0h70m0 -4v8" />
      <Label x={136} y={170}>
        {roughDistance(STAND_BACK.body, useUnits().units)}
      </Label>
      {children}
    </>
  );
}

export function JumpScene(): ReactElement {
  return (
    <CloseUp>
      <Athlete
        head={{ x: 229, y: 33 }}
        limbs="M230 48l1 34l-2 21l2 19l6 6M231 82l5 20l3 17l6 6M230 51l14 -14l4 -19M230 51l-9 15l2 15"
      />
      <Faint d="M226 136v6m8 -7v9m8 -10v7" />
      <Path d="M272 146v-22m-4 4l4 -4l4 4" strokeWidth={1.5} />
    </CloseUp>
  );
}

export function DribbleScene(): ReactElement {
  return (
    <CloseUp>
      <Athlete
        head={{ x: 234, y: 56 }}
        limbs="M229 70l-10 34l19 17l-3 26h7M219 104l-5 23l-14 20h6M228 73l16 13l16 6M228 73l-18 8l-5 14"
      />
      <Ball kind="basketball" x={264} y={118} />
      <Faint d="M261 98v7m7 -7v7M264 132v14" dashed />
      <Faint d="M254 145l-4 -4m24 4l4 -4" />
    </CloseUp>
  );
}

export function JuggleScene(): ReactElement {
  return (
    <CloseUp>
      <Athlete
        head={{ x: 223, y: 50 }}
        limbs="M221 65l-1 35l1 24l-3 23h7M220 100l21 10l11 18l8 -3M221 68l-15 12l-8 14M221 68l14 14l13 2"
      />
      <Ball kind="football" x={264} y={92} />
      <Faint d="M260 117l2 -12" dashed />
    </CloseUp>
  );
}

export function FreeThrowScene(): ReactElement {
  return (
    <>
      <FieldOfView d="M134 146L150 0H320V128z" />
      <Faint d="M14 150H306" />
      <Athlete
        head={{ x: 46, y: 70 }}
        limbs="M48 84v28l-2 18l-1 17h6M48 112l6 17l1 18h6M48 87l14 -10l7 -15"
      />
      <Faint d="M78 50Q170 -14 242 52" dashed />
      <Ball kind="basketball" x={196} y={25} />
      <Path d="M288 150V72l-20 -14M268 30v42M268 62h-34" strokeWidth={3} />
      <Path d="M236 64l6 20h12l6 -20M244 64l7 20M252 64l-7 20M239 74h18" strokeWidth={1} />
      <Phone x={128} y={149} turn={90} />
      <Label x={128} y={173}>
        Beside the lane
      </Label>
    </>
  );
}
