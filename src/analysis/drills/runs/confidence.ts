import { greatest } from 'd3-array';
import type { WeakestEvidence } from '../../contract';
import { type Allowance, doubtAbout, type Evidence } from '../../evidence';

type Words = Required<WeakestEvidence>;

/** Each part of a time's error. */
const SOURCES = {
  start: {
    finding: 'Your first movement was hard to pin down.',
    advice: 'Hold still for a second, then go in one sharp push.',
  },
  finish: {
    finding: 'You were hard to see at the finish.',
    advice: 'Leave room in the picture past the finish, and keep other people clear of it.',
  },
  lane: {
    finding: 'It was hard to see how far to the side of the cones you ran.',
    advice: 'Run close beside the cones, and raise the phone to waist height if you can.',
  },
  line: {
    finding: 'The exact place of the finish line was hard to see.',
    advice: 'Stand a bright cone on each line, and keep other people clear of them.',
  },
  phone: {
    finding: 'The phone moved during the run.',
    advice: 'Prop it on something solid. Do not hold it.',
  },
} satisfies Record<string, Words>;

/** One deviation of each, in seconds. */
export type TimingErrors = Record<keyof typeof SOURCES, number>;

/** Nine errors in ten lie within this many deviations. */
const DEVIATIONS = 1.65;
/** High confidence promises 0.06 s every time, which a margin of nine times in ten must stay well inside. */
const MARGIN_SEC: Allowance = { high: 0.04, medium: 0.1 };

const ALWAYS_LOW: Allowance = { high: 0, medium: 0 };

/** What a margin cannot hold: doubts that this was the drill, over its distance, by this athlete. Each is 0 at best. */
const DOUBTS = {
  unmarked: {
    allowance: ALWAYS_LOW,
    finding: 'No cone or line was found at one of the markers.',
    advice: 'Put each marker at the foot of its cone, and keep other people clear of the cones.',
  },
  raced: {
    allowance: ALWAYS_LOW,
    finding: 'Someone ran beside you, so this may be their time.',
    advice: 'Run alone, and take turns.',
  },
  lostRun: {
    allowance: ALWAYS_LOW,
    finding: 'Another run in this clip could not be timed, and it may have been faster.',
    advice: 'Film each run on its own.',
  },
  /** How far the athlete's height, by the markers' scale, lies outside the human range, as a share. */
  scale: {
    allowance: { high: 0, medium: 0.1 },
    finding: 'Next to your height, the gap between the markers looks wrong.',
    advice: 'Measure between the cones again, and run close beside them.',
  },
  eliteBySec: {
    allowance: ALWAYS_LOW,
    finding: 'That time would be world class.',
    advice: 'Measure between the cones again.',
  },
  /** Past a fair set position's spread. */
  offMarkM: {
    allowance: { high: 0.3, medium: 0.5 },
    finding: 'You seemed to start away from the line.',
    advice: 'Set up right at the line, close beside the cone.',
  },
  turnGapM: {
    allowance: { high: 0.9, medium: 1.1 },
    finding: 'One turn may have been short of its line.',
    advice: 'Touch each line before you turn.',
  },
  /** A runner can drift towards the line of the cones or away from it, and this far off that goes unseen. */
  offLineM: {
    allowance: { high: 1.2, medium: 1.8 },
    finding: 'You seemed to finish well to the side of the cone.',
    advice: 'Run close beside the cones.',
  },
  unposed: {
    allowance: { high: 0, medium: 1 },
    ...SOURCES.finish,
  },
  coneless: {
    allowance: { high: 0, medium: 1 },
    finding: 'One of the lines had no cone on it, so its place is less sure.',
    advice: 'Stand a bright cone on each line.',
  },
} satisfies Record<string, Words & { allowance: Allowance }>;

export type RunDoubts = Partial<Record<keyof typeof DOUBTS, number | boolean>>;

export const ALL_CLEAR: Evidence = {
  confidence: 'high',
  finding: 'Your start and your finish were both seen clearly.',
};

export const evidenceOfDoubts = (doubts: RunDoubts): Evidence[] =>
  Object.entries(DOUBTS).flatMap(([name, { allowance, ...words }]) =>
    doubtAbout(Number(doubts[name as keyof RunDoubts] ?? 0), allowance, words),
  );

/** The margin, rounded up to the hundredth, and the evidence that names its largest part when it is wide. */
export function marginOf(errors: TimingErrors): { margin: number; evidence: Evidence[] } {
  const margin = Math.ceil(100 * DEVIATIONS * Math.hypot(...Object.values(errors))) / 100;
  const largest = greatest(Object.keys(errors) as (keyof TimingErrors)[], (source) => errors[source]);
  return { margin, evidence: doubtAbout(margin, MARGIN_SEC, SOURCES[largest ?? 'start']) };
}
