import { extent, mean, range, sum } from 'd3-array';
import { Matrix, solve } from 'ml-matrix';
import { during, valueAt } from '../../maths/series';

export interface Travel {
  timeSec: number;
  /** The trunk's place along the run's direction, in body heights. */
  ahead: number;
}

export interface Onset {
  startSec: number;
  /** From the hold's noise, and from the first centimetres and the whole push disagreeing, as after a slow lean. */
  doubtSec: number;
}

/** Paces are in body heights a second, over this long. Sway never reaches a run's, and a push soon leaves rest. */
const PACE_OVER_SEC = 0.2;
const RUN_PACE = 0.45;
const REST_PACE = 0.08;
/** Sway is near enough a straight line over this long. */
const DRIFT_SEC = 0.25;
/** A still start stays within this many body heights for this long, shortly before the push. */
const HOLD = { heights: 0.035, forSec: 0.25, endsWithinSec: 0.3 };
/** A sprinter's acceleration dies away with about this time constant. */
const PUSH_FADE_SEC = 0.8;
/** A body bends as it goes, so its travel is known only to this share, and never better than a millimetre or two. */
const BENDING_SHARE = 0.15;
const MIN_NOISE_HEIGHTS = 0.001;
/** The pace at which a push first shows above the noise, which turns noise into time. */
const EARLY_PACE = 0.15;
/** The first centimetres sharpen the whole push's start. When they differ by more than this, they were a lean. */
const LEAN_SEC = 0.025;
/** The push is fitted until it stands this many times above the noise. */
const CLEAR_NOISES = 30;
const SEARCH_STEP_SEC = 0.004;

/** Distance under a unit push that fades as speed builds. */
function pushAfter(elapsedSec: number): number {
  const fades = Math.max(0, elapsedSec) / PUSH_FADE_SEC;
  return PUSH_FADE_SEC ** 2 * (fades - 1 + Math.exp(-fades));
}

/** The moment from which a push, on top of a steady drift, best explains the travel. */
function fitPush(travel: Travel[], errorOf: (sample: Travel) => number): number {
  const [firstSec, lastSec] = [travel[0].timeSec, travel[travel.length - 1].timeSec];
  const targets = Matrix.columnVector(travel.map((sample) => sample.ahead / errorOf(sample)));
  function misfitFrom(startSec: number): number {
    const termsOf = (elapsedSec: number): number[] => [1, elapsedSec, pushAfter(elapsedSec)];
    const design = new Matrix(
      travel.map((s) => termsOf(s.timeSec - startSec).map((term) => term / errorOf(s))),
    );
    return design
      .mmul(solve(design, targets, true))
      .sub(targets)
      .norm('frobenius');
  }
  const candidates = range(firstSec, lastSec + SEARCH_STEP_SEC / 2, SEARCH_STEP_SEC);
  const misfits = candidates.map((startSec) => misfitFrom(startSec) + Number.EPSILON);
  // Noisy travel fits a span of starts about equally well, so they are averaged by their likelihood.
  const best = Math.min(...misfits);
  const likelihoods = misfits.map((misfit) => (best / misfit) ** Math.max(1, travel.length - 3));
  return sum(candidates, (startSec, i) => startSec * likelihoods[i]) / sum(likelihoods);
}

function paceAt(travel: Travel[], { timeSec, ahead }: Travel): number {
  const [before] = during(travel, { fromSec: timeSec - PACE_OVER_SEC, toSec: timeSec });
  return (ahead - before.ahead) / PACE_OVER_SEC;
}

function heldStill(travel: Travel[], startSec: number): boolean {
  return during(travel, { fromSec: startSec - HOLD.endsWithinSec, toSec: startSec }).some(({ timeSec }) => {
    const [low = 0, high = 0] = extent(
      during(travel, { fromSec: timeSec - HOLD.forSec, toSec: timeSec }),
      ({ ahead }) => ahead,
    );
    return timeSec - HOLD.forSec >= travel[0].timeSec && high - low <= HOLD.heights;
  });
}

/** The scatter of single samples about the line between their neighbours, which sway and drift do not add to. */
function noiseOf(travel: Travel[]): number {
  const squares = travel.slice(2).map((after, i) => {
    const [before, { timeSec, ahead }] = [travel[i], travel[i + 1]];
    return (ahead - valueAt([before, after], timeSec, (sample) => sample.ahead)) ** 2;
  });
  return Math.max(MIN_NOISE_HEIGHTS, Math.sqrt((mean(squares) ?? 0) / 1.5));
}

/**
 * When the movement that becomes the run began, between frames. A threshold would fire a tenth of a second
 * late, so the push is fitted and projected back. Undefined when the athlete was not still before it.
 */
export function onsetOf(travel: Travel[], setSec: number): Onset | undefined {
  const launch = travel.find((sample) => sample.timeSec >= setSec && paceAt(travel, sample) >= RUN_PACE);
  if (!launch) return undefined;
  const upTo = (sample: Travel): Travel[] => travel.slice(0, travel.indexOf(sample) + 1);
  const rest = upTo(launch).findLast((sample) => paceAt(travel, sample) < REST_PACE) ?? launch;
  const noise = noiseOf(upTo(rest));
  const isClear = ({ timeSec, ahead }: Travel): boolean =>
    timeSec >= launch.timeSec && ahead - rest.ahead > CLEAR_NOISES * noise;
  const toSec = travel.find(isClear)?.timeSec ?? Infinity;
  const fromSec = rest.timeSec - PACE_OVER_SEC - DRIFT_SEC / 2;
  const roughSec = fitPush(during(travel, { fromSec, toSec }), () => 1);
  if (!heldStill(travel, roughSec)) return undefined;

  const earlySec = fitPush(during(travel, { fromSec: roughSec - DRIFT_SEC, toSec }), ({ ahead }) =>
    Math.hypot(noise, BENDING_SHARE * (ahead - rest.ahead)),
  );
  return {
    startSec: roughSec + (earlySec - roughSec) / (1 + ((earlySec - roughSec) / LEAN_SEC) ** 2),
    doubtSec: Math.hypot(earlySec - roughSec, noise / EARLY_PACE),
  };
}
