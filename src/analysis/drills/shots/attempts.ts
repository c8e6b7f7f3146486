import { median, pairs } from 'd3-array';
import { type Span, spanOf } from '../../maths/series';
import { approachIn, dropsFromNet, startsOnRim } from './approach';
import { type Arc, firstOf, lastOf, strengthOf } from './arcs';
import { BELOW_NET_Y } from './hoop';
import { follows, MAX_REBOUND_SEC } from './sameBall';

/** One ball's visit to the hoop. */
export interface Attempt {
  atSec: number;
  /** The flight that brought it. Absent when the ball was first seen dropping from the net. */
  approach?: Arc;
  /** Every arc that may be this ball. */
  arcs: Arc[];
}

/** Nobody shoots twice within this: a second arrival is the ball's shadow or its reflection in the board. */
const SAME_SHOT_SEC = 0.5;
/** However long a ball rattles, rebounds or hangs in the net, its shot is over within this. */
const LONGEST_VISIT_SEC = 4;

/** Whether the ball has come down well past the net since it arrived. */
const hasDropped = ({ arcs, atSec }: Attempt, bySec: number): boolean =>
  arcs.some((arc) =>
    pairs(arc).some(
      ([a, b]) => a.timeSec >= atSec && b.timeSec <= bySec && b.y > a.y && b.y >= 2 * BELOW_NET_Y,
    ),
  );

/** A ball stands out more than its shadow does, and for longer. */
const prominenceOf = ({ approach = [] }: Attempt): number =>
  strengthOf(approach) * (median(approach, ({ contrast }) => contrast) ?? 0) ** 2;

/** Sorts arcs, in the order that they end, into attempts. A rebound belongs to the shot that caused it. */
export class AttemptLog {
  readonly attempts: Attempt[] = [];
  /** When something that belongs to no attempt flew above the net's mouth. It may be part of a shot that was hidden. */
  readonly strays: Span[] = [];

  /** `closeUp`: the rim fills so much of the frame that the camera must be looking up at it. */
  constructor(private readonly closeUp: boolean) {}

  /** Returns the attempt that this arc begins, if it begins one. */
  add(arc: Arc): Attempt | undefined {
    const startSec = firstOf(arc).timeSec;
    const recent = this.attempts.filter(({ atSec }) => startSec - atSec <= LONGEST_VISIT_SEC).reverse();
    const open = recent.filter((attempt) => !hasDropped(attempt, startSec));
    const approach = approachIn(arc, this.closeUp);
    const dropped = !approach && dropsFromNet(arc);
    // A ball does not appear in the hoop from nowhere: it is the last shot's, however it was lost on the way.
    const last = open.at(0) ?? recent.find(({ atSec }) => startSec - atSec <= MAX_REBOUND_SEC);
    const owner =
      open.find(({ arcs }) => arcs.some((earlier) => follows(earlier, arc))) ??
      (dropped || startsOnRim(arc) ? last : undefined);
    if (owner) owner.arcs.push(arc);
    if (owner) return undefined;
    if (!approach && !dropped) {
      if (arc.some(({ y }) => y < BELOW_NET_Y)) this.strays.push(spanOf(arc));
      return undefined;
    }
    return this.begin(
      { atSec: approach ? lastOf(approach).timeSec : startSec, approach, arcs: [arc] },
      recent,
    );
  }

  private begin(attempt: Attempt, recent: Attempt[]): Attempt | undefined {
    const twin = recent.find(({ atSec }) => Math.abs(atSec - attempt.atSec) < SAME_SHOT_SEC);
    if (twin && prominenceOf(twin) >= prominenceOf(attempt)) return undefined;
    if (twin) this.attempts.splice(this.attempts.indexOf(twin), 1);
    this.attempts.push(attempt);
    return attempt;
  }
}
