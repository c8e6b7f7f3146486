import { greatest, least, median } from 'd3-array';
import type { Point } from '../../contract';
import type { Box, Frame, Picture } from '../../frames/types';
import { centreOf, clamp, overlapOf } from '../../maths/geometry';
import { type Detection, findObjects, type Objects } from '../../models/objects';
import type { ModelLoader } from '../../models/types';
import { type Body, cropAround } from '../../vision/athlete/body';
import { isPerson, peopleIn } from '../../vision/athlete/find';
import { AthleteFollower } from '../../vision/athlete/follow';
import { outlineOf, type Stance } from '../../vision/athlete/track';
import { EXAMPLES, type SeenBall } from './ball/lessons';
import type { BallTracker } from './ball/tracker';
import { ballsBeside, cropForLook, isBallSized, isInPlay } from './ballLook';
import { Possession } from './possession';

/** Looks for the ball come thick and fast at first, and seldom once it is followed. */
const LOOK_GAP_SEC = { eager: 0.19, hunting: 1, lost: 2, following: 15 };
const EAGER_LOOKS = 36;
/** After this many looks without a ball in play, the athlete may be someone else. */
const LOOKS_PER_PERSON = 5;
/** Once the ball shows where the athlete goes, the pose is needed only for the floor and the scale. */
const POSE_GAP_SEC = 1.4;
/** The frames go on while the model works. Its answer is taken after a set time, so that a busy device gives the same result. */
const POSE_WAIT_SEC = 0.6;
/** In body heights: a ball in play stays within this of the hips, so one that goes further takes the athlete along. */
const LEASH = 0.4;

/** A pose from a crop that has missed the athlete is this many times too short or too tall. */
const MISFIT = 1.3;

export const leashed = <Place extends Omit<Stance, 'timeSec'>>(place: Place, ball: Point): Place => ({
  ...place,
  x: clamp(place.x, ball.x - LEASH * place.height, ball.x + LEASH * place.height),
});

const usualHeightOf = (stances: readonly Stance[]): number => median(stances, ({ height }) => height) ?? 0;
const fitsAmong = ({ height }: Stance, others: readonly Stance[]): boolean =>
  Math.abs(Math.log(height / usualHeightOf(others))) < Math.log(MISFIT);

/** A look for the ball, around where the athlete was. */
interface Look {
  frame: Frame;
  stance: Stance;
  found: Promise<Objects>;
  /** In the same frame, if it has been asked for. */
  pose?: Promise<Body | undefined>;
}

/** Follows whoever has the ball, and shows it to the tracker, running the models as seldom as it can. */
export class Scout {
  /** Where the athlete is taken to be now. */
  stance: Stance | undefined;
  /** When it first saw the one that it follows, or turned to them before the ball was known. */
  get sinceSec(): number | undefined {
    return this.follower.stances[0]?.timeSec;
  }
  private follower: AthleteFollower;
  private pending?: Promise<Body | undefined>;
  private posed?: Picture;
  private waiting?: Look;
  private readonly lastSec = { pose: -Infinity, look: -Infinity };
  private readonly possession = new Possession();
  private readonly tally = { looks: 0, inPlay: 0, misses: 0, searches: 0 };

  constructor(private readonly loadModel: ModelLoader) {
    this.follower = new AthleteFollower(loadModel, 'poseLite');
  }

  get stances(): Stance[] {
    return this.follower.stances.filter((stance, i, all) =>
      fitsAmong(stance, all.slice(Math.max(0, i - 2), i + 3)),
    );
  }

  /** Returns the balls of any look that has just ended, the one in play first. */
  async visit(frame: Frame, tracker: BallTracker): Promise<SeenBall[]> {
    const { timeSec } = frame;
    const { knowsBall, latest } = tracker;
    if (timeSec >= this.lastSec.pose + POSE_WAIT_SEC) await this.finishPose();
    if (this.stance && latest) this.stance = leashed(this.stance, latest);
    if (knowsBall) return timeSec >= this.lastSec.pose + POSE_GAP_SEC ? this.checkOn(frame, tracker) : [];
    const pose = timeSec >= this.follower.dueSec ? this.poseIn(frame) : undefined;
    const body = await pose;
    const look = this.lookIfDue(frame, this.stanceInView, tracker);
    return look ? this.weigh({ ...look, pose: body && pose }, tracker) : [];
  }

  /** Waits for the pose that is being worked out, if there is one. */
  async finishPose(): Promise<Body | undefined> {
    const body = await this.pending;
    this.pending = undefined;
    // Bending shortens the limbs in one picture.
    const recent = this.follower.stances.slice(-5);
    const last = recent[recent.length - 1];
    if (body && (!this.stance || fitsAmong(last, recent)))
      this.stance = { ...last, height: usualHeightOf(recent) };
    return body;
  }

  private startPose(frame: Frame): void {
    const { follower, stance } = this;
    if (stance && stance.x !== (follower.stances.at(-1) ?? stance).x) follower.moveTo(outlineOf(stance));
    this.lastSec.pose = frame.timeSec;
    this.pending = follower.look(frame);
  }

  private get stanceInView(): Stance | undefined {
    return this.stance?.timeSec === this.lastSec.pose ? this.stance : undefined;
  }

  private lookGapSec({ knowsBall, isFollowing }: BallTracker): number {
    const { looks, inPlay } = this.tally;
    if (this.possession.isInDoubt || (looks < EAGER_LOOKS && inPlay < EXAMPLES.enough))
      return LOOK_GAP_SEC.eager;
    return LOOK_GAP_SEC[isFollowing ? 'following' : knowsBall ? 'lost' : 'hunting'];
  }

  /** Once the ball is known, a look goes with a pose, and the frames go on until the next one. */
  private async checkOn(frame: Frame, tracker: BallTracker): Promise<SeenBall[]> {
    const seen = this.waiting ? await this.weigh(this.waiting, tracker) : [];
    const { stanceInView } = this;
    this.posed = frame.picture.copy(this.posed, Infinity);
    const held = { ...frame, picture: this.posed };
    this.startPose(held);
    const look = this.lookIfDue(held, stanceInView, tracker);
    this.waiting = look && { ...look, pose: this.pending };
    return seen;
  }

  private poseIn(frame: Frame): Promise<Body | undefined> {
    this.startPose(frame);
    return this.finishPose();
  }

  private async detect({ picture }: Frame, crop: Box): Promise<Objects> {
    return findObjects(await this.loadModel('objectDetector'), picture, crop);
  }

  private lookIfDue(frame: Frame, stance: Stance | undefined, tracker: BallTracker): Look | undefined {
    if (!stance || frame.timeSec < this.lastSec.look + this.lookGapSec(tracker)) return undefined;
    this.lastSec.look = frame.timeSec;
    return { frame, stance, found: this.detect(frame, cropForLook(this.tally.looks++, stance)) };
  }

  private async weigh({ frame, stance, found, pose }: Look, tracker: BallTracker): Promise<SeenBall[]> {
    const { tally } = this;
    const { people, balls } = await found;
    const sized = balls.filter((one) => isBallSized(one, stance));
    const body = sized.length > 0 && (await (pose ?? this.poseIn(frame)));
    const seen = body ? ballsBeside(body, sized, stance.floorY, frame.timeSec) : [];
    const inPlay = seen.find((one) => one.isInPlay);
    tally.inPlay += inPlay ? 1 : 0;
    tally.misses = inPlay || tracker.isFollowing ? 0 : tally.misses + 1;
    const isStuck = tally.misses % LOOKS_PER_PERSON === LOOKS_PER_PERSON - 1;
    const other = inPlay
      ? await this.holderOf(frame, inPlay, people.filter(isPerson), stance)
      : isStuck && (await this.otherPlayer(frame, stance));
    if (!other) return seen;
    if (!tracker.knowsBall) {
      this.follower = new AthleteFollower(this.loadModel, 'poseLite');
      tally.inPlay = 0;
    }
    this.stance = undefined;
    this.follower.moveTo(other);
    await this.poseIn(frame);
    return inPlay ? seen : [];
  }

  /** A neighbour who has taken over the ball. */
  private async holderOf(
    frame: Frame,
    ball: Box,
    people: Detection[],
    stance: Stance,
  ): Promise<Box | undefined> {
    const nearestTo = (x: number): Box | undefined =>
      least(people, (one) => Math.abs(centreOf(one).x - x) + Math.abs(one.height - stance.height) / 2);
    const holder = nearestTo(centreOf(ball).x);
    if (!holder || !this.possession.changesHands(holder !== nearestTo(stance.x))) return undefined;
    // A crop made for the ball cuts people short, and a pose from such an outline is too small.
    const whole = await peopleIn(this.loadModel, frame.picture);
    return (
      greatest(
        whole.filter((one) => overlapOf(one, holder) > 0),
        (one) => overlapOf(one, holder),
      ) ?? holder
    );
  }

  /** Looks around one other person, taking them in turn, for a ball in play. */
  private async otherPlayer(frame: Frame, stance: Stance): Promise<Box | undefined> {
    const people = await peopleIn(this.loadModel, frame.picture);
    const others = people.filter((one) => Math.abs(centreOf(one).x - stance.x) > one.width / 2);
    const other = others.at(this.tally.searches++ % others.length);
    if (!other) return undefined;
    const { balls } = await this.detect(frame, cropAround(other));
    return balls.some((ball) => isInPlay(ball, other.y + other.height)) ? other : undefined;
  }
}
