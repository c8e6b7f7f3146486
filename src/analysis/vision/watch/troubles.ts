// What can go wrong with the picture itself. Every drill gives these causes in these words.
import type { Confidence, WeakestEvidence } from '../../contract';
import type { Evidence } from '../../evidence';
import type { Span } from '../../maths/series';
import { Refusal } from '../../refusal';

/** An athlete, a ball or a swinging net covers less of what a drill watches. */
export const BLOCKED_SHARE = 0.65;
/** Compression takes away less of the fine detail than this leaves. */
export const MIN_SHARPNESS = 0.4;

/** Gravest first. */
const CAUSES = {
  moved: {
    code: 'camera_moved',
    finding: 'The phone moved, and lost its view of the drill.',
    advice: 'Prop the phone against something solid, where nothing can knock it.',
  },
  blocked: {
    code: 'view_blocked',
    finding: 'Something blocked the camera’s view.',
    advice: 'Keep people and things out from in front of the phone.',
  },
  stalled: {
    code: 'camera_stalled',
    finding: 'The camera stalled, and missed part of the drill.',
    advice: 'Close other apps, and let the phone cool down if it is hot.',
  },
  shaken: {
    code: 'camera_moved',
    finding: 'The phone was shaken or knocked during the drill.',
    advice: 'Prop the phone against something solid, where nothing can knock it.',
  },
  unfocused: {
    code: 'out_of_focus',
    finding: 'The camera lost focus during the drill.',
    advice: 'Wipe the lens, and keep anything close to it out of the picture.',
  },
  dark: {
    code: 'too_dark',
    finding: 'The picture was too dark to see the drill clearly.',
    advice: 'Film in brighter light.',
  },
} satisfies Record<string, Required<WeakestEvidence> & { code: string }>;

export type TroubleKind = keyof typeof CAUSES;

export const TROUBLE_KINDS = Object.keys(CAUSES) as TroubleKind[];

export interface Trouble extends Span {
  kind: TroubleKind;
}

export function evidenceOfTrouble(kind: TroubleKind, confidence: Confidence): Evidence {
  const { finding, advice } = CAUSES[kind];
  return { confidence, finding, advice };
}

export function refusalOfTrouble(kind: TroubleKind): Refusal {
  const { code, finding, advice } = CAUSES[kind];
  return new Refusal(code, `${finding} ${advice}`);
}
