import { max, mean, median, min } from 'd3-array';
import type { Shuttle } from '../../contract';
import type { Evidence } from '../../evidence';
import { clamp, roundTo } from '../../maths/geometry';
import { type Span, spanAround } from '../../maths/series';
import { type Body, HUMAN_HEIGHT_M } from '../../vision/athlete/body';
import { refusalOfTrouble } from '../../vision/watch/troubles';
import { type Attempt, turnGapOf } from './attempts';
import { evidenceOfDoubts, marginOf } from './confidence';
import type { Course } from './course';
import { type Finish, watchFinish } from './finish';
import { type Clue, type Estimate, laneFrom } from './lane';
import { moversOn } from './legs';
import { refusal } from './refusals';
import { MAX_TURN_GAP_M, startLineM } from './rules';
import type { RunScene } from './scene';
import { watchStart } from './start';

export interface TimedRun extends Shuttle {
  timeSec: number;
  margin: number;
  evidence: Evidence[];
}

/** The top of a runner's outline, as a share of their standing height. */
const RUNNING_TOP = 0.92;
/** How well the pose model places a sole above the cones' line, from a cone's own foot. */
const SOLE_ERROR_M = { set: 0.025, running: 0.03 };
/** A phone that turns moves the picture's edges further than its middle, by this share, and steadying leaves that in. */
const UNSTEADIED_SHARE = 0.25;
/** The hold and the push decide the start, and about a step to each side of the line decides the finish. */
const DECISIVE_SEC = 0.25;
/** The athlete is asked to hold still for this long. */
const HOLD_SEC = 1;

/** Trouble in the picture here is a better reason for seeing no still start than the athlete is. */
export const holdSpan = ({ fromSec }: Span): Span => ({
  fromSec: fromSec - HOLD_SEC,
  toSec: fromSec + DECISIVE_SEC,
});

export const decisiveSpans = ({ fromSec, toSec }: Span): Span[] =>
  [fromSec, toSec].map((timeSec) => spanAround(timeSec, DECISIVE_SEC));

/** The ground seems higher the further it lies beyond the cones. Both feet are on it when set, and one in each step. */
function soleClues(course: Course, slackM: number, set: Body | undefined, { bodies }: Finish): Clue[] {
  const upOf = (body: Body): number => course.placeOf(body.sole).upM;
  const riseOf = ({ legs, sole }: Body): number => {
    const lowest = legs.map(({ heel, toe }) => Math.max(heel.y, toe.y));
    return course.placeOf({ ...sole, y: sole.y - (max(lowest) ?? 0) + (mean(lowest) ?? 0) }).upM;
  };
  const soles: [number | undefined, number][] = [
    [set && riseOf(set), SOLE_ERROR_M.set],
    [min(bodies, upOf), SOLE_ERROR_M.running],
  ];
  const spot = { alongM: 0, upM: 0 };
  return soles.flatMap(([seenM, errorM]) =>
    seenM === undefined ? [] : { axis: 'upM', spot, seenM, errorM: Math.hypot(errorM, slackM / 4) },
  );
}

/** Looks closely at one attempt's two ends, and times it or throws the reason why not. `raced` is the survey's sight of a rival. */
export async function timeAttempt(scene: RunScene, attempt: Attempt, raced: boolean): Promise<TimedRun> {
  const { context, watch, rules, lines, linesSec } = scene;
  const { course } = lines;
  const [first, last] = [attempt.legs[0], attempt.legs[rules.turns]];
  const [startSpan, finishSpan] = decisiveSpans(attempt);
  const standingM = (median(moversOn(last), ({ topM }) => topM) ?? 0) / RUNNING_TOP;
  // Together, so that the finish's poses run while the start is decoded.
  const [{ onset, body: set, rival, pass }, finish] = await Promise.all([
    watchStart(scene, first, standingM),
    watchFinish(scene, last, attempt.toSec, standingM),
  ]);
  const heightPx = median([set, ...(finish?.bodies ?? [])], (body) => body?.height);
  if (!heightPx) throw watch.log.blame(refusal('no_athlete'), [startSpan, finishSpan]);
  if (rival) throw watch.log.blame(refusal('not_alone'), [startSpan]);
  if (!onset) throw watch.log.blame(refusal('no_still_start'), [holdSpan(attempt)]);
  // A start is a matter of millimetres, so none can be carried across a stall.
  if (watch.log.troubles(spanAround(onset.startSec, DECISIVE_SEC)).some(({ kind }) => kind === 'stalled'))
    throw refusalOfTrouble('stalled');
  if (!finish) throw watch.log.blame(refusal('finish_not_reached'), [finishSpan]);

  const hips = set ? course.placeOf(set.hips) : course.placeOf(first.from.centre);
  const fairSet = {
    alongM: (lines.middleM ?? startLineM(rules, first.direction)) + first.direction * rules.set.aheadM,
    upM: hips.upM,
  };
  const setClue: Clue = { axis: 'alongM', spot: fairSet, seenM: hips.alongM, errorM: rules.set.spreadM };
  const soles = soleClues(course, lines.slackM, set, finish);
  const lane = laneFrom(course, [setClue, ...soles], pass);
  // A head start must not pass for a distant lane, so it is judged by the feet alone.
  const fairM = laneFrom(course, soles, pass)((sightline) => course.seenAt(fairSet, sightline).alongM).mean;
  const seenAlong = (alongM: number, upM: number): Estimate =>
    lane((sightline) => course.seenAt({ alongM, upM }, sightline).alongM);

  const turnUpM = (mean(attempt.turns, ({ topM }) => topM) ?? 0) / 2;
  const ends = [0, rules.lengthM].map((alongM) => seenAlong(alongM, turnUpM).mean);
  const turnGapM = turnGapOf(attempt, ends);
  if (turnGapM > MAX_TURN_GAP_M) throw refusal('short_turn');

  // With no cone on a shuttle's middle line, the athlete who straddles it shows where it is.
  const line =
    rules.turns > 0 && lines.middleM === undefined
      ? { mean: hips.alongM, deviation: 0 }
      : seenAlong(lines.middleM ?? startLineM(rules, -last.direction), finish.chestUpM);
  const { atSec, doubtSec, speedMps } = finish.passing(line.mean);
  const lastSeenSec = Math.min(last.to.timeSec + DECISIVE_SEC, context.clip.times.at(-1) ?? 0);
  if (!(atSec <= lastSeenSec)) throw watch.log.blame(refusal('finish_not_reached'), [finishSpan]);
  const timeSec = atSec - onset.startSec;
  if (timeSec < rules.humanSec.min || timeSec > rules.humanSec.max)
    throw watch.log.blame(refusal('implausible_time'), [startSpan, finishSpan]);

  const sinceLines = { fromSec: Math.min(linesSec, onset.startSec), toSec: Math.max(linesSec, atSec) };
  const errors = {
    start: onset.doubtSec,
    finish: doubtSec,
    lane: line.deviation / speedMps,
    line: lines.slackM / speedMps,
    phone: (UNSTEADIED_SHARE * watch.log.travelDuring(sinceLines)) / course.pixelsPerM / speedMps,
  };
  const { margin, evidence } = marginOf(errors);
  const heightM = heightPx / course.pixelsPerM;
  const [atStart, atFinish] = decisiveSpans({ fromSec: onset.startSec, toSec: atSec });
  return {
    timeSec,
    margin,
    startSec: roundTo(onset.startSec, 3),
    turnsSec: attempt.turns.map((turn) => roundTo(turn.timeSec, 3)),
    finishSec: roundTo(atSec, 3),
    evidence: [
      ...watch.log.evidenceAt([atStart], { shaken: 'medium', dark: 'medium' }),
      // A finish is fitted across a stall, and the margin carries that. Blur moves the outline without showing it.
      ...watch.log.evidenceAt([atFinish], { stalled: 'medium', shaken: 'medium', dark: 'medium' }),
      ...evidenceOfDoubts({
        unmarked: lines.footing === 'nothing' || lines.missedCone,
        coneless: lines.footing === 'paint',
        raced,
        scale: Math.abs(heightM / clamp(heightM, HUMAN_HEIGHT_M.min, HUMAN_HEIGHT_M.max) - 1),
        eliteBySec: rules.eliteSec - timeSec,
        offMarkM: Math.abs(hips.alongM - fairM) - rules.set.spreadM,
        turnGapM,
        offLineM: rules.turns === 0 && Math.abs(lane(({ behindM }) => behindM).mean),
        unposed: finish.bodies.length === 0,
      }),
      ...evidence,
    ],
  };
}
