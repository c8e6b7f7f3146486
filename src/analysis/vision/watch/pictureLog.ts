import { extent, greatest, pairs, rollups, sort } from 'd3-array';
import type { Confidence } from '../../contract';
import type { Evidence } from '../../evidence';
import {
  ALL_TIME,
  during,
  nearestInTime,
  sharedSec,
  type Span,
  spanAround,
  spanOf,
  stretchesWhere,
  type Timed,
} from '../../maths/series';
import type { Refusal } from '../../refusal';
import type { FrameHealth } from './health';
import { LOOK_AHEAD_SEC, markRepeatsBefore, STALL_SEC } from './repeats';
import {
  BLOCKED_SHARE,
  evidenceOfTrouble,
  MIN_SHARPNESS,
  refusalOfTrouble,
  type Trouble,
  TROUBLE_KINDS,
  type TroubleKind,
} from './troubles';

/** A freeze that began at rest leaves no sign of when, so it is given the length of a long one. */
const UNDATED_FREEZE_SEC = 0.35;
/** A phone on a bouncing floor moves its view by less than this share of the longer side, within this time each way. */
const SHAKE = { share: 0.009, reachSec: 0.15 };
/** Brightened by more than this, a small ball or a shoe's edge is under the noise. */
const DARK_GAIN = 3;
/** A ball or an arm that crosses the lens hides or blurs it for less time. */
const MOMENTARY_SEC = 0.1;
/** An athlete who walks away from the phone has cleared the lens by then. */
export const OPENING_SEC = 2.5;
/** A trouble that reaches a span is followed this far outside it. */
const CONTEXT_SEC = 1.5;

/** The picture's health over time. It can be asked during the pass, about frames that are a second old. */
export class PictureLog {
  readonly frames: FrameHealth[] = [];
  private marked = 0;

  constructor(private readonly longerSide: number) {}

  add(health: FrameHealth): void {
    this.frames.push(health);
    this.markRepeatsUntil(health.timeSec - LOOK_AHEAD_SEC);
  }

  finish(): void {
    this.markRepeatsUntil(Infinity);
  }

  /** Drops what was seen in doubled or frozen frames, whose timestamps are later than what they show. */
  withoutRepeats<Sample extends Timed>(samples: readonly Sample[]): Sample[] {
    return samples.filter(({ timeSec }) => !nearestInTime(this.frames, timeSec)?.repeated);
  }

  /** The time between the two real frames on each side of a moment. */
  gapAround(timeSec: number): number {
    const real = during(this.frames, spanAround(timeSec, CONTEXT_SEC)).filter(({ repeated }) => !repeated);
    const after = real.findIndex((frame) => frame.timeSec > timeSec);
    return after > 0 ? real[after].timeSec - real[after - 1].timeSec : Infinity;
  }

  /** How far the view ranged, in upright pixels. Steadying has taken this out, but not the blur and tilt that came with it. */
  travelDuring(span: Span): number {
    const frames = during(this.frames, span);
    const rangeAlong = (axis: 'x' | 'y'): number => {
      const [low = 0, high = 0] = extent(frames, ({ correction }) => correction.shift[axis]);
      return high - low;
    };
    return Math.hypot(rangeAlong('x'), rangeAlong('y'));
  }

  /** The troubles that reach into a span, gravest first. */
  troubles(span: Span = ALL_TIME): Trouble[] {
    const frames = during(this.frames, {
      fromSec: span.fromSec - CONTEXT_SEC,
      toSec: span.toSec + CONTEXT_SEC,
    });
    const lasting = (kind: TroubleKind, holds: (frame: FrameHealth) => boolean): Trouble[] =>
      stretchesWhere(frames, holds)
        .map((stretch) => ({ kind, ...spanOf(stretch) }))
        .filter(({ fromSec, toSec }) => toSec - fromSec >= MOMENTARY_SEC);
    const { scene, lastSeenSec } = this.markedScene();
    const isHidden = (frame: FrameHealth): boolean =>
      frame.scene !== scene || frame.hiddenShare >= BLOCKED_SHARE;
    const all = [
      ...lasting('moved', ({ timeSec }) => timeSec > lastSeenSec),
      ...lasting('blocked', (frame) => frame.timeSec <= lastSeenSec && isHidden(frame)),
      ...stallsIn(frames),
      ...lasting(
        'shaken',
        ({ timeSec }) =>
          this.travelDuring(spanAround(timeSec, SHAKE.reachSec)) > SHAKE.share * this.longerSide,
      ),
      ...lasting('unfocused', (frame) => frame.sharpness < MIN_SHARPNESS && !isHidden(frame)),
      ...lasting('dark', (frame) => frame.correction.gain > DARK_GAIN && !isHidden(frame)),
    ];
    return all.filter((trouble) => sharedSec(trouble, span) >= 0);
  }

  /** What the troubles in the spans that decide a result do to its confidence. A drill may give other levels for those that its own margin carries. */
  evidenceAt(decisive: readonly Span[], levels: Partial<Record<TroubleKind, Confidence>> = {}): Evidence[] {
    return this.kindsIn(decisive).flatMap((kind) => {
      const confidence = levels[kind] ?? 'low';
      return confidence === 'high' ? [] : [evidenceOfTrouble(kind, confidence)];
    });
  }

  /** The refusal that names the picture's trouble in these spans, if it had any, and otherwise the drill's own. */
  blame(refusal: Refusal, spans: readonly Span[] = [ALL_TIME]): Refusal {
    const [kind] = this.kindsIn(spans);
    return kind ? refusalOfTrouble(kind) : refusal;
  }

  private kindsIn(spans: readonly Span[]): TroubleKind[] {
    const kinds = new Set(spans.flatMap((span) => this.troubles(span)).map(({ kind }) => kind));
    return sort(kinds, (kind) => TROUBLE_KINDS.indexOf(kind));
  }

  /** The view that the athlete set up: the first that outlasts a walk away from the lens, or else the longest. */
  private markedScene(): { scene?: number; lastSeenSec: number } {
    const seen = this.frames.filter(({ scene }) => scene !== undefined);
    const scenes = rollups(seen, spanOf, ({ scene }) => scene);
    const lengthOf = ([, { fromSec, toSec }]: (typeof scenes)[number]): number => toSec - fromSec;
    const [scene, span] =
      scenes.find((each) => lengthOf(each) >= OPENING_SEC) ?? greatest(scenes, lengthOf) ?? [];
    return { scene, lastSeenSec: span?.toSec ?? Infinity };
  }

  private markRepeatsUntil(timeSec: number): void {
    for (; this.frames[this.marked]?.timeSec <= timeSec; this.marked++)
      markRepeatsBefore(this.frames, this.marked, this.longerSide);
  }
}

function stallsIn(frames: FrameHealth[]): Trouble[] {
  return pairs(frames.filter(({ repeated }) => !repeated)).flatMap(([before, { timeSec: toSec, leaps }]) => {
    const isGap = toSec - before.timeSec > STALL_SEC;
    const fromSec = isGap ? before.timeSec : toSec - UNDATED_FREEZE_SEC;
    return isGap || leaps ? [{ kind: 'stalled' as const, fromSec, toSec }] : [];
  });
}
