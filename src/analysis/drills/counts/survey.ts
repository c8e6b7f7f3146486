import { greatest, least } from 'd3-array';
import { frameIndices } from '../../frames/select';
import type { Box, Frame, TurnedBox } from '../../frames/types';
import { centreOf, clamp, distance, squareAround } from '../../maths/geometry';
import { squareAroundFrame } from '../../models/crop';
import { JOINT } from '../../models/joints';
import { type Detection, findObjects, type Objects } from '../../models/objects';
import type { Pose } from '../../models/types';
import type { DrillContext } from '../types';
import { type Stance, stanceOf, stanceOfBox } from './athlete';
import { type Disc, toView, type View, viewAround } from './ball/view';

/** The detector's guess at the ball. */
export interface Sighting {
  view: View;
  disc: Disc;
  score: number;
}

export interface Survey {
  stances: Stance[];
  sightings: Sighting[];
}

const SURVEY_HZ = 5;
/** The pose model finds its person again after a move of this many body heights. */
const STEP_BETWEEN_POSES = 0.18;
const MAX_POSE_GAP_SEC = 1.2;
/** A search for a lost athlete is repeated at once, then less often, down to this. */
const MAX_SEARCH_GAP_SEC = 0.8;
/**
 * Model runs allowed at the start, and for each second of the clip. An athlete who never stops running is
 * then placed less often, instead of the analysis taking three times as long.
 */
const RUNS = { atStart: 150, perSec: 2.5 };
/** In runs of the lite pose model. */
const DETECTOR_RUNS = 1.5;
const MIN_PRESENCE = 0.5;
const MIN_PERSON_SCORE = 0.3;
/** Which crop shows the detector a ball best differs by scene, so looks take these in turn: body heights wide, and up from the floor. */
const BALL_CROPS = [
  { side: 1.3, centre: 0.45 },
  { side: 0.8, centre: 0.3 },
  { side: 1.8, centre: 0.5 },
];
/** Ball widths in body heights, from a football by a tall adult to a basketball held near the lens by a child. */
const BALL_SIZE = { min: 0.085, max: 0.26 };
/** In body heights. A box on a foot that is any larger is a ball in front of it. */
const MAX_SHOE_SIZE = 0.115;
/** Looks come thick and fast until this many have seen a ball in play, or this many more have not. */
const ENOUGH = { sightings: 10, looks: 45 };
const LOOK_GAP_SEC = { hunting: 1, settled: 5 };
/** After this many looks without a ball in play, the athlete may be someone else. */
const LOOKS_PER_PERSON = 6;

const cropForPose = (person: Box): TurnedBox => squareAround(centreOf(person), 1.35 * person.height);
const isSure = ({ score }: Detection): boolean => score >= MIN_PERSON_SCORE;

function couldBeBall(ball: Detection, pose: Pose, { height }: Stance): boolean {
  const size = Math.min(ball.width, ball.height);
  const isHead = [JOINT.leftEar, JOINT.rightEar].some(
    (ear) => distance(pose.landmarks[ear], centreOf(ball)) < size / 2,
  );
  const isShoe =
    size < MAX_SHOE_SIZE * height &&
    [JOINT.leftToe, JOINT.rightToe, JOINT.leftHeel, JOINT.rightHeel].some(
      (joint) => distance(pose.landmarks[joint], centreOf(ball)) < size / 2,
    );
  return size >= BALL_SIZE.min * height && size <= BALL_SIZE.max * height && !isHead && !isShoe;
}

/** Follows whoever has the ball, running the models as seldom as their movement allows. */
class Surveyor implements Survey {
  readonly stances: Stance[] = [];
  readonly sightings: Sighting[] = [];
  private crop: TurnedBox | undefined;
  private readonly dueSec = { pose: -Infinity, look: -Infinity };
  private readonly tally = { looks: 0, inPlay: 0, misses: 0, withOther: 0, searches: 0 };
  private runsLeft = RUNS.atStart;
  private outrunsPoses = false;

  constructor(private readonly context: DrillContext) {}

  async visit(frame: Frame): Promise<void> {
    const { timeSec } = frame;
    this.runsLeft = Math.min(RUNS.atStart, this.runsLeft + RUNS.perSec / SURVEY_HZ);
    const lookIsDue = this.crop && timeSec >= this.dueSec.look;
    if (this.runsLeft < 0 || (timeSec < this.dueSec.pose && !lookIsDue)) return;
    const mustSave = this.runsLeft < DETECTOR_RUNS && this.tally.inPlay >= ENOUGH.sightings;
    if (mustSave && this.outrunsPoses) return this.followByBox(frame);
    const pose = (await this.poseIn(frame, this.crop)) ?? (await this.search(frame));
    this.crop = pose?.nextCrop;
    if (!pose) {
      const lostSec = timeSec - (this.stances.at(-1)?.timeSec ?? this.context.clip.times[0]);
      this.dueSec.pose = timeSec + Math.min(lostSec / 4, MAX_SEARCH_GAP_SEC);
      return;
    }
    const stance = stanceOf(pose, timeSec);
    this.note(stance);
    if (timeSec >= this.dueSec.look) await this.lookForBall(frame, pose, stance);
  }

  private note(stance: Stance): void {
    const gapSec = this.poseGapSec(stance);
    this.dueSec.pose = stance.timeSec + gapSec - 0.5 / SURVEY_HZ;
    this.outrunsPoses = gapSec < MAX_POSE_GAP_SEC / 2;
    this.stances.push(stance);
  }

  /** Rougher than a pose, but it cannot lose a running athlete, which would cost two more runs. */
  private async followByBox(frame: Frame): Promise<void> {
    const person = await this.likeliestPerson(frame);
    if (!person) return;
    this.crop = cropForPose(person);
    this.note(stanceOfBox(person, frame.timeSec));
  }

  private poseGapSec({ timeSec, x, floorY, height }: Stance): number {
    const last = this.stances.at(-1);
    if (!last) return 0;
    const elapsedSec = timeSec - last.timeSec;
    const speed = Math.hypot(x - last.x, floorY - last.floorY) / height / elapsedSec;
    return clamp(STEP_BETWEEN_POSES / speed, 0, Math.min(2 * elapsedSec, MAX_POSE_GAP_SEC));
  }

  private async detect({ picture }: Frame, crop: Box): Promise<Objects> {
    this.runsLeft -= DETECTOR_RUNS;
    return findObjects(await this.context.loadModel('objectDetector'), picture, crop);
  }

  private async poseIn({ picture }: Frame, crop: TurnedBox | undefined): Promise<Pose | undefined> {
    if (!crop) return undefined;
    this.runsLeft--;
    const pose = await this.context.people.pose(picture, { ...crop, angle: 0 }, 'lite');
    return pose.presence >= MIN_PRESENCE ? pose : undefined;
  }

  /** The person most like the one last followed, or else the most prominent. */
  private async likeliestPerson(frame: Frame): Promise<Detection | undefined> {
    const people = (await this.detect(frame, squareAroundFrame(frame.picture))).people.filter(isSure);
    const { crop: last } = this;
    if (!last) return greatest(people, ({ height }) => height);
    return least(
      people,
      (one) => distance(centreOf(one), centreOf(last)) + Math.abs(cropForPose(one).height - last.height),
    );
  }

  private async search(frame: Frame): Promise<Pose | undefined> {
    const person = await this.likeliestPerson(frame);
    return this.poseIn(frame, person && cropForPose(person));
  }

  private async lookForBall(frame: Frame, pose: Pose, stance: Stance): Promise<void> {
    const { tally } = this;
    const { side, centre } = BALL_CROPS[tally.looks++ % BALL_CROPS.length];
    const crop = squareAround(
      { x: stance.x, y: stance.floorY - centre * stance.height },
      side * stance.height,
    );
    const { people, balls } = await this.detect(frame, crop);
    const plausible = balls.filter((one) => couldBeBall(one, pose, stance));
    // A ball on the floor may be a spare, so it says nothing about who is playing.
    const inPlay = plausible.find((one) => one.y + 1.5 * one.height < stance.floorY);
    const ball = inPlay ?? plausible.at(0);
    if (ball) this.keep(frame, stance, ball);
    tally.inPlay += inPlay ? 1 : 0;
    tally.misses = inPlay ? 0 : tally.misses + 1;

    if (inPlay) this.followHolder(inPlay, people.filter(isSure), stance);
    else if (tally.misses % LOOKS_PER_PERSON === 0) await this.tryOthers(frame, stance);

    const isSettled =
      tally.inPlay >= ENOUGH.sightings && (tally.misses < LOOKS_PER_PERSON || this.runsLeft < 1);
    const gapSec = isSettled ? LOOK_GAP_SEC.settled : tally.looks < ENOUGH.looks ? 0 : LOOK_GAP_SEC.hunting;
    this.dueSec.look = frame.timeSec + (tally.withOther > 0 ? 0 : gapSec);
  }

  private keep({ picture }: Frame, stance: Stance, ball: Detection): void {
    const view = viewAround(picture, stance);
    const radius = Math.min(ball.width, ball.height) / 2 / view.step;
    this.sightings.push({ view, disc: { ...toView(view, centreOf(ball)), radius }, score: ball.score });
  }

  /** Moves to a neighbour who is nearer the ball twice running: once may be a stray touch. */
  private followHolder(ball: Detection, people: Detection[], stance: Stance): void {
    const nearestTo = (x: number): Detection | undefined =>
      least(people, (one) => Math.abs(centreOf(one).x - x) + Math.abs(one.height - stance.height) / 2);
    const holder = nearestTo(centreOf(ball).x);
    this.tally.withOther = holder === nearestTo(stance.x) ? 0 : this.tally.withOther + 1;
    if (!holder || this.tally.withOther < 2) return;
    this.tally.withOther = 0;
    this.moveTo(holder);
  }

  /** Looks around one other person, taking them in turn, and moves to them if they have a ball in play. */
  private async tryOthers(frame: Frame, stance: Stance): Promise<void> {
    const { people } = await this.detect(frame, squareAroundFrame(frame.picture));
    const others = people.filter(
      (one) => isSure(one) && Math.abs(centreOf(one).x - stance.x) > one.width / 2,
    );
    const other = others.at(this.tally.searches++ % others.length);
    if (!other) return;
    const { balls } = await this.detect(frame, cropForPose(other));
    if (balls.some((ball) => ball.y + 1.5 * ball.height < other.y + other.height)) this.moveTo(other);
  }

  private moveTo(person: Box): void {
    this.crop = cropForPose(person);
    this.dueSec.pose = -Infinity;
  }
}

/** The first pass: where the athlete stands, and a few pictures of their ball. */
export async function survey(context: DrillContext): Promise<Survey> {
  const surveyor = new Surveyor(context);
  for await (const frame of context.clip.frames(frameIndices(context.clip, { maxHz: SURVEY_HZ }))) {
    await surveyor.visit(frame);
    context.onProgress(frame.index / context.clip.times.length);
  }
  return { stances: surveyor.stances, sightings: surveyor.sightings };
}
